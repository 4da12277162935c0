import { dequal } from 'dequal';
import { contactsApi } from '../api/contacts';
import { SIDES, type PilotDocument } from '../api/documents';
import type { Endpoint } from '../api/endpoint';
import { equipmentApi } from '../api/equipment';
import { ApiError, isApiError, isRefusal } from '../api/errors';
import { flightsApi } from '../api/flights';
import { sitesApi } from '../api/sites';
import { imageRefOf } from '../documents/scans';
import { expectedOutcome } from './expected';
import { findById, type Mirror, type Outcome } from './mirror';
import type { LocalFile, SyncPorts } from './ports';
import {
  endpointOf,
  entriesOf,
  isCreation,
  isDeletion,
  isDocumentSave,
  isUnsentWork,
  subjectsOf,
  topicOf,
} from './writes';
import type { DocumentSave, QueuedWrite, WriteKind } from './writes';

/** Archiving and retiring go as deletes, which a read-only account may still do. */
const PUTTING_AWAY: Partial<Record<WriteKind, [fields: object, endpoint: Endpoint]>> = {
  editSite: [{ archived: true }, sitesApi.remove],
  editContact: [{ archived: true }, contactsApi.remove],
  editEquipment: [{ retired: true }, equipmentApi.retire],
};

function requestOf(write: QueuedWrite): [Endpoint, input: object] {
  const endpoint = endpointOf(write);
  const entries = entriesOf(write);
  if (write.kind === 'signOut') return [endpoint, { token: write.token }];
  if (write.kind === 'withdrawConsent') return [endpoint, { query: { askedAt: write.queuedAt } }];
  if (write.kind === 'logFlights') {
    if (entries.length === 1) return [flightsApi.create, { body: entries[0] }];
    return [endpoint, { body: { flights: entries } }];
  }
  if (isCreation(write)) return [endpoint, { body: entries[0] }];
  const params = { id: write.subjectId };
  const body = 'fields' in write ? write.fields : undefined;
  const [putAway, remove] = PUTTING_AWAY[write.kind] ?? [];
  return remove && dequal(body, putAway) ? [remove, { params }] : [endpoint, { params, body }];
}

async function attachmentsOf(write: DocumentSave, { files }: SyncPorts) {
  const attachments: Record<string, LocalFile | undefined> = {};
  for (const [side, name] of Object.entries(write.files)) {
    attachments[side] = await files?.find(name);
    const message = 'Its photo is no longer on this device. Take it again';
    if (!attachments[side]) throw new ApiError('fileUnreadable', { message });
  }
  return attachments;
}

/** The server may have turned an unread photo. That one, like one with no room, is fetched later. */
async function keepScans(write: DocumentSave, saved: PilotDocument, { files }: SyncPorts) {
  for (const side of SIDES.filter((each) => !write.fields.unread?.includes(each))) {
    const [name, imageRef] = [write.files[side], imageRefOf(saved, side)];
    if (name && imageRef) await Promise.allSettled([files?.keepAs(name, imageRef)]);
  }
}

type Item = { id: string };

/** Rejects with a refusal, or with a failure that is worth trying again. */
export async function send(write: QueuedWrite, mirror: Mirror, ports: SyncPorts): Promise<Outcome> {
  const [endpoint, input] = requestOf(write);
  const attachments = isDocumentSave(write) ? await attachmentsOf(write, ports) : undefined;
  const request = { ...input, attachments, queuedAt: write.queuedAt };
  const expected = expectedOutcome(write, mirror, ports.pilotId);
  try {
    const reply = (await ports.client(endpoint, request)) as Item | { items: Item[] } | undefined;
    if (!reply) return expected;
    if (isDocumentSave(write)) await keepScans(write, reply as PilotDocument, ports);
    const saved = 'items' in reply ? reply.items : [reply];
    const deletedIds = subjectsOf(write).filter((id) => !findById(saved, id));
    return { ...expected, [topicOf(write)]: saved, deletedIds };
  } catch (error) {
    // Finding its subject gone is an answer, not a failure.
    if (write.kind === 'signOut' && isApiError(error, 'signedOut', 'accountDeleted')) return {};
    const neverSaved = isDeletion(write) && isApiError(error, 'notFound');
    if (neverSaved || isApiError(error, 'flightDeleted', 'documentDeleted'))
      return { deletedIds: subjectsOf(write) };
    if (isRefusal(error) && !isUnsentWork(write)) return {};
    throw error;
  }
}
