import { daysBetween, type IsoDate } from '../dates';
import { countOf } from '../fields';

/** Days before an expiry or inspection on which an alert fires. */
export const ALERT_DAYS = [30, 14, 3] as const;
const [FIRST_ALERT, , LAST_ALERT] = ALERT_DAYS;

export type SubjectType = 'document' | 'equipment';

export interface Urgency {
  /** Zero on the last valid day, and negative after it. Null when there is no date. */
  daysLeft: number | null;
  /** From the first alert on. */
  needsAttention: boolean;
  /** With `tone`, what a pill shows. */
  label: string;
  tone: 'neutral' | 'good' | 'warning' | 'danger';
}

const WORDS = {
  document: {
    undated: 'No expiry',
    distant: 'Valid',
    past: 'Expired',
    will: 'expires',
    did: 'expired',
  },
  equipment: {
    undated: 'No date',
    distant: 'In date',
    past: 'Overdue',
    will: 'inspection due',
    did: 'inspection was due',
  },
};

/** A document is valid, and an inspection in time, through the whole of `dueOn`. */
export function urgencyOf(type: SubjectType, dueOn: IsoDate | null, today: IsoDate): Urgency {
  const { undated, distant, past } = WORDS[type];
  if (!dueOn) return { daysLeft: null, needsAttention: false, label: undated, tone: 'neutral' };

  const daysLeft = daysBetween(today, dueOn);
  if (daysLeft > FIRST_ALERT) {
    return { daysLeft, needsAttention: false, label: distant, tone: 'good' };
  }
  return {
    daysLeft,
    needsAttention: true,
    label: daysLeft < 0 ? past : daysLeft === 0 ? 'Today' : countOf(daysLeft, 'day'),
    tone: daysLeft > LAST_ALERT ? 'warning' : 'danger',
  };
}

function relativeDay(daysLeft: number): string {
  if (daysLeft > 1) return `in ${daysLeft} days`;
  if (daysLeft < -1) return `${-daysLeft} days ago`;
  return daysLeft === 0 ? 'today' : daysLeft === 1 ? 'tomorrow' : 'yesterday';
}

/** What follows a subject's name: `expires in 12 days`, `inspection was due yesterday`. */
export function describeDue(type: SubjectType, daysLeft: number): string {
  const { will, did } = WORDS[type];
  return `${daysLeft < 0 ? did : will} ${relativeDay(daysLeft)}`;
}

/** Sorts the earliest date first, and things without a date last. */
export function compareDue(one: IsoDate | null, other: IsoDate | null): number {
  if (one === null || other === null) return Number(one === null) - Number(other === null);
  return daysBetween(other, one);
}
