import type { PilotDocument } from '../api/documents';
import { flight } from '../api/flights';
import { EMPTY_MIRROR } from './mirror';
import type { SyncPorts } from './ports';
import type { Upgrade } from './stored-format';

// When a stored shape changes, add a step to its chain. A released step is never edited.

/** Version 2 has fields of a flight that version 1 lacks. The schema's defaults fill them. */
const wholeFlight = (older: unknown) => flight.parse(older);

export const WRITE_UPGRADES: Upgrade[] = [
  (write: { flight?: unknown }) =>
    write.flight ? { ...write, flight: wholeFlight(write.flight) } : write,
];

export const MONTH_UPGRADES: Upgrade[] = [(flights: unknown[]) => flights.map(wholeFlight)];

export const INDEX_UPGRADES: Upgrade[] = [(index: object) => ({ ...index, totals: null })];

/** Version 1 kept the documents beside the mirror, among the cached answers. */
export async function documentsOfVersion1(storage: SyncPorts['storage']) {
  async function cached<Answer>(path: string) {
    const name = `cache/query-${JSON.stringify([path, {}])}`;
    return (await storage.entry<{ state: { data: Answer } }>(name).read())?.state.data;
  }
  const list = await cached<{ items: Omit<PilotDocument, 'pdfPages'>[] }>('/documents');
  const consent = await cached<{ givenAt: string | null }>('/documents/consent');
  return {
    ...(!list && { fetched: false }),
    documents: list?.items.map((document) => ({ pdfPages: null, ...document })) ?? [],
    consent: { ...EMPTY_MIRROR.consent, ...consent },
  };
}
