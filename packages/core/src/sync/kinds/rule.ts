import type { Contact } from '../../api/contacts';
import type { MedicalConsent, PilotDocument } from '../../api/documents';
import type { EquipmentItem } from '../../api/equipment';
import type { Flight } from '../../api/flights';
import type { Site } from '../../api/sites';
import type { Confirmed, Mirror, Topic } from '../mirror';
import type { SyncPorts } from '../ports';
import type { QueuedWrite, WriteKind } from '../writes';

/** The mirror while the waiting writes are laid over it, one by one. */
export interface View {
  pilotId: string;
  flights: Map<string, Flight>;
  deletedIds: Set<string>;
  sites: Map<string, Site>;
  contacts: Map<string, Contact>;
  equipment: Map<string, EquipmentItem>;
  documents: PilotDocument[];
  consent: MedicalConsent;
}

export interface Sending extends Pick<SyncPorts, 'client' | 'files'> {
  mirror: Mirror;
}

interface Rule<Kind extends WriteKind> {
  topic: Topic;
  /** Only an `edit` can mend a refused write. A `mark` is a change that no form makes. */
  action: 'create' | 'edit' | 'mark' | 'delete';
  /** What the pilot sees while it waits. */
  show(write: QueuedWrite<Kind>, view: View): void;
  /** Must be harmless when repeated, since a reply can be lost. */
  send(write: QueuedWrite<Kind>, sending: Sending): Promise<Confirmed>;
}

export type Rules<Kinds extends WriteKind> = { [Kind in Kinds]: Rule<Kind> };

export function addOnce<Item extends { id: string }>(items: Map<string, Item>, item: Item) {
  if (!items.has(item.id)) items.set(item.id, item);
}

export function revise<Item>(items: Map<string, Item>, id: string, change: (item: Item) => Item) {
  const item = items.get(id);
  if (item) items.set(id, change(item));
}

interface Subject {
  subjectId: string;
  queuedAt: string;
}

export const target = ({ subjectId, queuedAt }: Subject) => ({
  params: { id: subjectId },
  queuedAt,
});

export function creating<Fields>({ subjectId, fields, queuedAt }: Subject & { fields: Fields }) {
  return { body: { ...fields, id: subjectId }, queuedAt };
}

export function changing<Fields>(write: Subject & { fields: Fields }) {
  return { ...target(write), body: write.fields };
}
