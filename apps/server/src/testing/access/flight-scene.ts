import { randomUUID } from 'node:crypto';
import { bulkApi } from '@tandem/core/api/flights-bulk';
import { importsApi } from '@tandem/core/api/imports';
import type { Pilot } from '../stand-in';

/** An import and a change of many flights, for the pilot to undo. */
export async function seedUndoable(pilot: Pilot, mark: string) {
  const file = Buffer.from(`Date,Site\n2020-07-14,${mark}`);
  const flightImport = await pilot.call(importsApi.run, { file, query: { fileName: mark } });
  const bulkChange = {
    id: randomUUID(),
    flights: { filter: { to: '2020-07-14' } },
    changes: { price: '1' },
  };
  await pilot.call(bulkApi.change, { body: bulkChange });
  return { flightImport, bulkChange };
}
