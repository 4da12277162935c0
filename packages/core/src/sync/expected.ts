import type { DocumentChanges, NewDocument, PilotDocument } from '../api/documents';
import type { Flight, NewFlight } from '../api/flights';
import { HOME_TIMEZONE } from '../dates';
import { mayRenew } from '../documents/renewal';
import { changedFlight, loggedFlight, withEstimatedWeather } from '../flights';
import { findById, type Mirror, type Outcome, type Topic } from './mirror';
import { isCreation, topicOf, type DocumentSave, type QueuedWrite } from './writes';

type Known = Pick<Mirror, Topic | 'consent'>;

/** What the server fills in where a new item says nothing. */
const BLANKS: Partial<Record<Topic, object>> = {
  sites: { operatorId: null, lat: null, lon: null, altitudeM: null, archived: false },
  contacts: { address: null, vatId: null, usualFee: null, isPrivate: true, archived: false },
  documents: { title: '', imageRef: null, backImageRef: null, pdfPages: null },
  equipment: {
    operatorId: null,
    model: '',
    serial: '',
    lastInspection: null,
    nextInspection: null,
    retired: false,
  },
};

/** So that saving a flight does not work out again the hundreds that may wait before it. */
const logged = new WeakMap<NewFlight, Flight>();

/** Until it is sent, a file's name on the device stands as the document's `imageRef`. */
function afterSave(write: DocumentSave, known: Known): Outcome {
  const { subjectId: id, files, queuedAt, refusal } = write;
  const {
    consent,
    unread,
    removeScans,
    renewsId,
    ...fields
  }: DocumentChanges & Partial<NewDocument> = write.fields;
  const saved = findById(known.documents, id);
  if (isCreation(write) ? saved : !saved) return {};
  const renewed = findById(known.documents, renewsId);
  const seriesId = renewed && mayRenew(fields, renewed) ? renewed.seriesId : id;
  const before = saved ?? { ...BLANKS.documents, id, seriesId, createdAt: queuedAt };
  const after = { ...before, ...fields } as PilotDocument;
  if (files.front || removeScans?.includes('front'))
    Object.assign(after, { imageRef: files.front ?? null, pdfPages: null });
  if (files.back || removeScans?.includes('back')) after.backImageRef = files.back ?? null;
  const consents = consent?.after === known.consent.withdrawnAt && !refusal;
  const givenAt = known.consent.givenAt ?? (consents ? queuedAt : null);
  return { documents: [after], consent: { ...known.consent, givenAt } };
}

/** What the pilot sees while a write waits, and the result of one whose answer has no body. */
export function expectedOutcome(write: QueuedWrite, known: Known, pilotId: string): Outcome {
  const at = write.queuedAt;
  const logging = ({ siteId }: { siteId?: string }) => {
    return { pilotId, at, siteTimezone: findById(known.sites, siteId)?.timezone ?? HOME_TIMEZONE };
  };
  if (write.kind === 'logFlights') {
    const unknown = write.entries.filter(({ id }) => !findById(known.flights, id));
    for (const entry of unknown)
      if (!logged.has(entry)) logged.set(entry, loggedFlight(entry, logging(entry)));
    return { flights: unknown.flatMap((entry) => logged.get(entry) ?? []) };
  }

  const id = write.subjectId;
  const flight = findById(known.flights, id);
  switch (write.kind) {
    case 'editFlight':
      return {
        flights: [changedFlight(flight ?? write.flight, write.fields, logging(write.fields))],
      };
    case 'fillWeather':
      return { flights: flight && [withEstimatedWeather(flight, write.fields)] };
    case 'deleteFlight':
      return write.refusal ? { flights: [flight ?? write.flight] } : { deletedIds: [id] };
    case 'addDocument':
    case 'editDocument':
      return afterSave(write, known);
    case 'deleteDocument':
      return { deletedIds: [id] };
    case 'withdrawConsent': {
      const medicals = known.documents.filter(({ type }) => type === 'medical');
      const consent = { givenAt: null, withdrawnAt: at };
      return { deletedIds: medicals.map((medical) => medical.id), consent };
    }
    case 'signOut':
      return {};
    case 'addSite':
    case 'editSite':
    case 'addContact':
    case 'editContact':
    case 'addEquipment':
    case 'editEquipment':
    case 'markReviewAsked': {
      const topic = topicOf(write);
      const { ownedByOperator, ...fields } = { ownedByOperator: undefined, ...write.fields };
      const owner = ownedByOperator !== undefined && { ownerId: ownedByOperator ? null : pilotId };
      const saved = findById<{ id: string }>(known[topic], id);
      const before = isCreation(write)
        ? !saved && { ...BLANKS[topic], id, ownerId: pilotId }
        : saved;
      return before ? { [topic]: [{ ...before, ...fields, ...owner }] } : {};
    }
  }
}
