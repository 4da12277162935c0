import { ApiError } from '@tandem/core/api/errors';
import type { ImportPreview, ReadingOptions } from '@tandem/core/api/imports';
import { localDate, MINUTE_MS } from '@tandem/core/dates';
import type { Heavy } from '../../adapters/heavy-work/pool';
import type { Caller, Transact } from '../../call';
import type * as jobs from './jobs';
import { jsonOf } from './parcels';
import { findKnownNames, findLogged, listImports } from './queries';
import { takeBack } from './undo';
import { addBatch, beginImport, createNames, finishImport } from './writes';

/** No import takes this long, so one that is not done by then was cut short. */
const ABANDONED_AFTER_MS = 5 * MINUTE_MS;

interface Upload {
  file: Buffer;
  caller: Caller;
  now: Date;
  transact: Transact;
  heavy: Heavy;
}

function readFile({ file, caller, now, heavy }: Upload, options: ReadingOptions) {
  const today = localDate(now, caller.profile.timezone);
  return heavy.jobsOf<typeof jobs>('imports')('read', { file, options, today });
}

async function planFor(
  upload: Upload,
  read: Awaited<ReturnType<typeof readFile>>,
  importId?: string,
) {
  const { caller, now, transact, heavy } = upload;
  return heavy.jobsOf<typeof jobs>('imports')('plan', {
    flights: read.flights,
    logged: read.dates ? await findLogged(transact, read.dates) : [],
    known: await transact(findKnownNames),
    pilot: { id: caller.id, timezone: caller.profile.timezone },
    at: now.toISOString(),
    importId,
  });
}

export async function previewImport(
  upload: Upload,
  options: ReadingOptions,
): Promise<ImportPreview> {
  const read = await readFile(upload, options);
  const { summary, created } = await planFor(upload, read);
  const names = (kind: keyof typeof created) => created[kind].map(({ name }) => name);
  const newNames = {
    site: names('site'),
    wing: names('wing'),
    harness: names('harness'),
    operator: names('operator'),
  };
  return { ...read.understood, ...summary, newNames };
}

export const undoImport = (transact: Transact, taken: { id: string; pilotId: string }) =>
  takeBack((work) => transact(({ db }) => work(db)), taken);

type Request = ReadingOptions & { id: string; fileName: string; skipProblems: boolean };

/**
 * Adds the flights in many short transactions, since a long one would shut everyone else out of
 * the embedded database. Whatever stops it takes all of them back.
 */
export async function runImport(
  upload: Upload,
  { id, fileName, skipProblems, ...options }: Request,
) {
  const { transact, caller, now } = upload;
  const read = await readFile(upload, options);
  const { question, problems } = read.understood;
  if (question) {
    const { about, message } = question;
    throw new ApiError('fileUnreadable', { message, fields: { [about]: message } });
  }
  if (!read.dates && problems.length === 0) {
    throw new ApiError('fileUnreadable', { message: 'That file has no flights' });
  }
  if (problems.length > 0 && !skipProblems) {
    const { alreadyThere } = (await planFor(upload, read)).summary;
    return { id, added: 0, minutes: 0, alreadyThere, problems };
  }

  const earlier = await transact(listImports);
  const same = earlier.find((each) => each.id === id && each.state === 'done');
  if (same) return { ...same, alreadyThere: read.flights.count - same.added, problems };
  const abandoned = earlier.find(
    ({ state, createdAt }) =>
      state !== 'done' && now.getTime() - Date.parse(createdAt) > ABANDONED_AFTER_MS,
  );
  if (abandoned) await undoImport(transact, abandoned);

  await transact((call) => beginImport(call, id, fileName));
  let kept = false;
  try {
    const plan = await planFor(upload, read, id);
    let added = 0;
    await transact((call) => createNames(call, id, plan));
    for (const rows of plan.batches)
      added = await transact((call) => addBatch(call, id, jsonOf(rows), added));
    if (added > 0) await transact((call) => finishImport(call, id));
    kept = added > 0;
    return { id, ...plan.summary, problems };
  } finally {
    if (!kept) await undoImport(transact, { id, pilotId: caller.id });
  }
}
