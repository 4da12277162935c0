import { and, eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { equipment } from '../equipment';
import { insertFlights } from '../flights';
import { operators } from '../operators';
import { profiles } from '../profile';
import { sites } from '../sites';
import { UNKNOWN_SITE, type Plan } from './plan';
import { ownImport } from './queries';
import { flightImports } from './tables';

const MAKE_LENGTH = 80;

/** "Gin Fuse 3" is Gin's Fuse 3. */
function makeAndModel(name: string) {
  const [first = '', ...rest] = name.split(' ');
  return { make: first.slice(0, MAKE_LENGTH), model: rest.join(' ').slice(0, MAKE_LENGTH) };
}

/** Notes the progress of an import, which fails if it has been taken back meanwhile. */
async function advance(
  call: Call,
  id: string,
  progress: Partial<typeof flightImports.$inferInsert>,
) {
  const updated = await call.db
    .update(flightImports)
    .set(progress)
    .where(and(ownImport(call, id), eq(flightImports.state, 'adding')))
    .returning({ id: flightImports.id });
  if (updated.length === 0) {
    throw new ApiError('conflict', {
      message: 'The import was stopped, and added nothing. Try again',
    });
  }
}

/** Only one import of a pilot's is under way at a time, so that two cannot add the same rows. */
export async function beginImport({ db, caller, now }: Call, id: string, fileName: string) {
  const begun = await db
    .insert(flightImports)
    .values({
      id,
      pilotId: caller.id,
      fileName,
      state: 'adding',
      added: 0,
      minutes: 0,
      createdIds: [],
      createdAt: now.toISOString(),
    })
    .onConflictDoNothing()
    .returning({ id: flightImports.id });
  if (begun.length > 0) return;
  throw new ApiError('conflict', {
    message: 'Another import is under way. Try again when it is done',
  });
}

export async function createNames(call: Call, id: string, { created, summary }: Plan) {
  const { db, caller, now } = call;
  const createdIds = Object.values(created).flatMap((named) => named.map((each) => each.id));
  await advance(call, id, { total: summary.added, minutes: summary.minutes, createdIds });

  const home = caller.profile.timezone;
  const newSites = created.site.map(({ id, name, timezone = home }) => ({
    id,
    name,
    timezone,
    ownerId: caller.id,
    archived: name === UNKNOWN_SITE,
    createdAt: now.toISOString(),
  }));
  const newGear = (['wing', 'harness'] as const).flatMap((type) =>
    created[type].map(({ id, name }) => ({ id, type, ownerId: caller.id, ...makeAndModel(name) })),
  );
  const newOperators = created.operator.map(({ id, name }) => ({
    id,
    name,
    timezone: home,
    contactOwnerId: caller.id,
  }));
  if (newSites.length > 0) await db.insert(sites).values(newSites);
  if (newGear.length > 0) await db.insert(equipment).values(newGear);
  if (newOperators.length > 0) await db.insert(operators).values(newOperators);
}

/** Gives the count so far. */
export async function addBatch(
  call: Call,
  id: string,
  rows: string,
  before: number,
): Promise<number> {
  const added = before + (await insertFlights(call.db).execute({ rows })).length;
  await advance(call, id, { added });
  return added;
}

export const finishImport = (call: Call, id: string) => advance(call, id, { state: 'done' });

/** The earlier flights that the profile declares are in the log now, and would count twice. */
export async function deductFromProfile(call: Call, id: string) {
  const { db, caller } = call;
  const isDone = and(ownImport(call, id), eq(flightImports.state, 'done'));
  const found = onlyRow(await db.select().from(flightImports).where(isDone).for('update'));
  if (found.deductedFlights + found.deductedMinutes > 0) return found;

  const own = eq(profiles.id, caller.id);
  const { openingFlights, openingMinutes } = onlyRow(
    await db.select().from(profiles).where(own).for('no key update'),
  );
  const deducted = {
    deductedFlights: Math.min(openingFlights, found.added),
    deductedMinutes: Math.min(openingMinutes, found.minutes),
  };
  await db
    .update(profiles)
    .set({
      openingFlights: openingFlights - deducted.deductedFlights,
      openingMinutes: openingMinutes - deducted.deductedMinutes,
    })
    .where(own);
  await db.update(flightImports).set(deducted).where(isDone);
  return { ...found, ...deducted };
}
