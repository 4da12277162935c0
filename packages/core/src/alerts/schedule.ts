import { formatDate, type Instant } from '../dates';
import { joined } from '../fields';
import { deriveAlerts, type Alert, type AlertSubject, type LocalTime } from './alerts';
import { describeDue } from './urgency';

/** iOS keeps 64 and silently drops the rest. */
const MAX_SCHEDULED = 60;
const MAX_LINES = 4;

export interface PlannedNotification {
  id: string;
  firesAt: Instant;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

const LIST_PATHS = { document: '/documents', equipment: '/equipment' };

export function subjectPath({ type, id }: AlertSubject): string {
  return `${LIST_PATHS[type]}/${id}`;
}

const headline = ({ subject, thresholdDays }: Alert) =>
  `${subject.name} ${describeDue(subject.type, thresholdDays)}`;

function announce(alerts: [Alert, ...Alert[]]): PlannedNotification {
  const [first] = alerts;
  const { subject, firesAt } = first;
  const timing = { id: `alerts-${firesAt}`, firesAt };
  if (alerts.length === 1) {
    const lead = subject.type === 'document' ? 'Valid until' : 'Due on';
    const body = joined(`${lead} ${formatDate(subject.dueOn, 'full')}`, subject.marks);
    return { ...timing, title: headline(first), body, path: subjectPath(subject) };
  }

  const lines = alerts
    .slice(0, MAX_LINES)
    .map((alert) => joined(headline(alert), alert.subject.marks));
  if (alerts.length > MAX_LINES) lines.push(`and ${alerts.length - MAX_LINES} more`);
  const ofOneType = alerts.every((alert) => alert.subject.type === subject.type);
  return {
    ...timing,
    title: `${alerts.length} dates are coming up`,
    body: lines.join('\n'),
    path: ofOneType ? LIST_PATHS[subject.type] : '/',
  };
}

/** All that the phone should have scheduled, soonest first: one a day for alerts, and the reminder. */
export function notificationSchedule(
  subjects: readonly AlertSubject[],
  reminder: PlannedNotification | null,
  time: LocalTime,
): PlannedNotification[] {
  const byDay = new Map<Instant, [Alert, ...Alert[]]>();
  for (const alert of deriveAlerts(subjects, time)) {
    const sameDay = byDay.get(alert.firesAt);
    if (sameDay) sameDay.push(alert);
    else byDay.set(alert.firesAt, [alert]);
  }
  const reminders = reminder && new Date(reminder.firesAt) > time.now ? [reminder] : [];
  return [...reminders, ...[...byDay.values()].map(announce)]
    .slice(0, MAX_SCHEDULED)
    .sort((one, other) => Date.parse(one.firesAt) - Date.parse(other.firesAt));
}
