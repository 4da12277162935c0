import type { PilotDocument } from '../api/documents';
import { flight, type Flight } from '../api/flights';
import { EMPTY_MIRROR, type Mirror, type StoredMirror } from './mirror';
import type { SyncPorts } from './ports';
import type { Stored } from './stored';

// When a stored shape changes, add a step to its chain. A released step is never edited.

/** Version 2 has fields of a flight that version 1 lacks. The schema's defaults fill them. */
const wholeFlight = (older: unknown) => flight.parse(older);

export const WRITE_UPGRADES = [
  (write: { flight?: unknown }) =>
    write.flight ? { ...write, flight: wholeFlight(write.flight) } : write,
];

/** Version 1 kept the documents beside the mirror, among the cached answers. */
async function documentsOfVersion1({ stored }: SyncPorts) {
  const answers = stored<{ state: { data: object } }>('cache/query-');
  const cached = async (path: string) => (await answers.read(`["${path}",{}]`))?.state.data;
  const list = (await cached('/documents')) as { items: PilotDocument[] } | undefined;
  const documents = list?.items.map((document) => ({ ...document, pdfPages: null }));
  const consent = { ...EMPTY_MIRROR.consent, ...(await cached('/documents/consent')) };
  return documents ? { documents, consent } : { fetched: false, consent };
}

/** Versions 1 and 2 kept the mirror in parts: an index, and the flights by month. */
export async function upgradedMirror(ports: SyncPorts, whole: Stored<StoredMirror>) {
  type Index = Partial<Mirror> & { months: string[]; revision: string };
  const parts = ports.stored<Index>('cache/logbook/', [(index: Index) => index]);
  const [found, index] = [await whole.read(), await parts.read('index')];
  if (!index) return found;
  const { months, revision, ...lists } = index;
  const month = ports.stored<Flight[]>('', [(flights: unknown[]) => flights.map(wholeFlight)]);
  const flights = (await Promise.all(months.map(month.read))).flatMap((each) => each ?? []);
  const documents = lists.documents ? {} : await documentsOfVersion1(ports);
  const joined = found ?? {
    revision,
    mirror: { ...EMPTY_MIRROR, ...lists, ...documents, flights },
  };
  // Stored at once, since the cached answers that the documents come from do not last.
  await Promise.allSettled([whole.write(joined).then(parts.removeAll)]);
  return joined;
}
