import type { PilotDocument } from '../api/documents';
import type { EquipmentItem } from '../api/equipment';
import { addDays, instantAt, type Instant, type IsoDate } from '../dates';
import { currentDocuments, documentName } from '../documents/series';
import { equipmentName, fleetMarks } from '../equipment/names';
import { ALERT_DAYS, compareDue, type SubjectType } from './urgency';

export const ALERT_HOUR = 9;
const ALERT_TIME = `${String(ALERT_HOUR).padStart(2, '0')}:00`;

/** Something with a date to be warned of. */
export interface AlertSubject {
  type: SubjectType;
  id: string;
  name: string;
  /** Which one it is, where the name does not say. */
  marks?: string;
  dueOn: IsoDate;
}

/** An alert that has yet to fire. None is stored: they follow from the dates. */
export interface Alert {
  subject: AlertSubject;
  thresholdDays: (typeof ALERT_DAYS)[number];
  firesAt: Instant;
}

export interface LocalTime {
  now: Date;
  timezone: string;
}

interface Belongings {
  documents?: readonly PilotDocument[];
  equipment?: readonly EquipmentItem[];
}

/** Soonest first. Renewed documents, retired items and anything without a date are left out. */
export function alertSubjects({ documents = [], equipment = [] }: Belongings): AlertSubject[] {
  const expiring = currentDocuments(documents).map((document) => ({
    type: 'document' as const,
    id: document.id,
    name: documentName(document),
    dueOn: document.expiresOn,
  }));
  const inspected = equipment
    .filter(({ retired }) => !retired)
    .map((item) => ({
      type: 'equipment' as const,
      id: item.id,
      name: equipmentName(item),
      marks: fleetMarks(item),
      dueOn: item.nextInspection,
    }));
  return [...expiring, ...inspected]
    .flatMap(({ dueOn, ...subject }) => (dueOn ? [{ ...subject, dueOn }] : []))
    .sort((one, other) => compareDue(one.dueOn, other.dueOn));
}

/** Soonest first. A threshold that has already passed is skipped. */
export function deriveAlerts(subjects: readonly AlertSubject[], { now, timezone }: LocalTime) {
  return subjects
    .flatMap((subject) =>
      ALERT_DAYS.map((thresholdDays): Alert => {
        const date = addDays(subject.dueOn, -thresholdDays);
        return { subject, thresholdDays, firesAt: instantAt({ date, time: ALERT_TIME }, timezone) };
      }),
    )
    .filter(({ firesAt }) => new Date(firesAt) > now)
    .sort((one, other) => Date.parse(one.firesAt) - Date.parse(other.firesAt));
}
