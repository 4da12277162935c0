import { isApiError } from '../../api/errors';
import { indexById, type Confirmed, type Mirror } from '../mirror';
import { subjectsOf, type QueuedWrite, type Write, type WriteKind } from '../writes';
import { DOCUMENT_RULES } from './documents';
import { FLIGHT_RULES } from './flights';
import { LIST_RULES } from './lists';
import type { Rules, Sending, View } from './rule';

const RULES: Rules<WriteKind> = { ...LIST_RULES, ...FLIGHT_RULES, ...DOCUMENT_RULES };

export const topicOf = ({ kind }: Write) => RULES[kind].topic;
export const isCreation = ({ kind }: Write) => RULES[kind].action === 'create';
export const isDeletion = ({ kind }: Write) => RULES[kind].action === 'delete';

export type Edit = QueuedWrite<Extract<WriteKind, `edit${string}`>>;
export const isEdit = (write: QueuedWrite): write is Edit => RULES[write.kind].action === 'edit';

function show<Kind extends WriteKind>(write: QueuedWrite<Kind>, view: View) {
  RULES[write.kind].show(write, view);
}

function call<Kind extends WriteKind>(write: QueuedWrite<Kind>, sending: Sending) {
  return RULES[write.kind].send(write, sending);
}

/** What the server last said, with these writes on top. */
export function viewOf(mirror: Mirror, writes: readonly QueuedWrite[], pilotId = ''): View {
  const view = {
    pilotId,
    flights: indexById(mirror.flights),
    deletedIds: new Set(mirror.deletedIds),
    sites: indexById(mirror.sites),
    contacts: indexById(mirror.contacts),
    equipment: indexById(mirror.equipment),
    documents: mirror.documents,
    consent: mirror.consent,
  };
  for (const write of writes) show(write, view);
  return view;
}

/** Finding its subject deleted is an answer, not a failure. */
export async function send(write: QueuedWrite, sending: Sending): Promise<Confirmed> {
  try {
    return await call(write, sending);
  } catch (error) {
    const neverSaved = isDeletion(write) && isApiError(error, 'notFound');
    if (!neverSaved && !isApiError(error, 'flightDeleted', 'documentDeleted')) throw error;
    return { deletedIds: subjectsOf(write) };
  }
}
