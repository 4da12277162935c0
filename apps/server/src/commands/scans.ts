import { asSystem } from '../adapters/database/rights';
import { replaceScan, scans, tryReadScan } from '../modules/documents';
import { closeServices, openServices, type Services } from '../services';
import { readSettings, StartError } from '../settings';

/** More than one, so that a single damaged scan does not keep the server from starting. */
const SAMPLE_SIZE = 5;

const PLACE = { documentId: scans.documentId, side: scans.side };

/** A server that cannot read its scans would seem well until a pilot needs one. */
export async function assertScansOpen({ database, keys, settings }: Services): Promise<void> {
  const isRightSecret = await asSystem(database, async (db) => {
    const sample = await db.select(PLACE).from(scans).limit(SAMPLE_SIZE);
    for (const place of sample) if (await tryReadScan(db, keys.scans, place)) return true;
    return sample.length === 0;
  });
  if (isRightSecret) return;
  const remedy = settings.SECRET
    ? 'Set SECRET as it was'
    : `Put back the file "secret" in ${settings.DATA_DIR}, or set SECRET as it was`;
  throw new StartError(
    `The stored scans were encrypted with another secret. ${remedy}. If it is lost, ` +
      '`tandem-logbook forget-scans` deletes those scans and keeps everything else.',
  );
}

/** Deletes the scans that this secret does not open, and gives their count. Documents stay. */
export async function forgetUnreadableScans({ database, keys }: Services): Promise<number> {
  let forgotten = 0;
  for (const place of await asSystem(database, (db) => db.select(PLACE).from(scans))) {
    await asSystem(database, async (db) => {
      if (await tryReadScan(db, keys.scans, place)) return;
      await replaceScan(db, keys.scans, place, null);
      forgotten++;
    });
  }
  return forgotten;
}

export async function forgetScans(): Promise<void> {
  const services = await openServices(readSettings(process.env));
  const count = await forgetUnreadableScans(services).finally(() => closeServices(services));
  process.stdout.write(`Scans deleted: ${count}. Their documents are kept.\n`);
}
