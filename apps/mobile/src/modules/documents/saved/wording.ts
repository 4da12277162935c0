import { alertSubjects, deriveAlerts } from '@tandem/core/alerts';
import type { PilotDocument } from '@tandem/core/api/documents';
import { formatDate, wallClock } from '@tandem/core/dates';
import type { ScanPage } from '@tandem/core/documents';
import { countOf } from '@tandem/core/fields';
import { now } from '@/data/clock';
import type { Fact } from '@/theme/content/LeadBlock';

const DAYS_IN_A_MONTH = 365.25 / 12;

export function describeValidity({ expiresOn }: PilotDocument) {
  return expiresOn ? `until ${formatDate(expiresOn, 'short')}` : 'no expiry';
}

/** `the front`, `page 2`. */
export const pageName = ({ side, pdfPage }: ScanPage) =>
  pdfPage ? `page ${pdfPage}` : `the ${side}`;

export function daysLeftFigure(daysLeft: number | null) {
  if (daysLeft === null) return 'No expiry';
  if (daysLeft < 0) return 'Expired';
  if (daysLeft === 0) return 'Last day';
  if (daysLeft < 100) return countOf(daysLeft, 'day');
  // Rounded down, so that it never promises more time than there is.
  const months = Math.floor(daysLeft / DAYS_IN_A_MONTH);
  return months < 24 ? countOf(months, 'month') : countOf(Math.floor(months / 12), 'year');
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
