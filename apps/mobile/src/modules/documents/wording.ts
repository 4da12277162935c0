import { alertSubjects, deriveAlerts } from '@tandem/core/alerts';
import type { PilotDocument } from '@tandem/core/api/documents';
import { formatDate, wallClock } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { now } from '@/data/clock';
import type { Fact } from '@/theme/LeadBlock';

export function describeValidity({ expiresOn }: PilotDocument) {
  return expiresOn ? `until ${formatDate(expiresOn, 'short')}` : 'no expiry';
}

export function daysLeftFigure(daysLeft: number | null) {
  if (daysLeft === null) return 'No expiry';
  if (daysLeft < 0) return 'Expired';
  return daysLeft === 0 ? 'Last day' : countOf(daysLeft, 'day');
}

export function expiryFacts(document: PilotDocument, timezone: string): Fact[] {
  if (!document.expiresOn) return [];
  const [alert] = deriveAlerts(alertSubjects({ documents: [document] }), { now: now(), timezone });
  const next = alert && wallClock(alert.firesAt, timezone);
  return [
    { label: 'Valid until', value: formatDate(document.expiresOn, 'short') },
    { label: 'Next alert', value: next ? `${formatDate(next.date, 'short')}, ${next.time}` : null },
  ];
}
