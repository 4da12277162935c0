import type { DateChoice } from '../api/reading';
import { centreOf, distance, type Box } from './geometry';
import type { PageReading } from './read-document';

const isSamePlace = (a: Box, b: Box) => distance(centreOf(a), centreOf(b)) < a.height / 2;

/** Where nothing of a document is hidden, an open expiry is most often due to soft print. */
export function deservesSecondLook(first: PageReading): boolean {
  const { sure, expiresOn, noExpiry, problems, legibleDates } = first;
  if (sure || noExpiry || problems.some((one) => one !== 'blurry' && one !== 'dark')) return false;
  return expiresOn === null || (problems.length > 0 && legibleDates.includes(expiresOn));
}

/**
 * A second look may find the label of a date that the first read clearly. Any other date from it
 * is only offered: a doubtful digit must not get a second chance to look certain.
 */
export function betterReading(first: PageReading, second: PageReading): PageReading {
  if (first.type !== null && second.type !== first.type) return first;
  const number = first.number ?? second.number;
  if (second.sure && first.legibleDates.some((date) => date === second.expiresOn)) {
    return { ...second, number };
  }
  const isSettled = ({ date }: DateChoice) => first.legibleDates.includes(date);
  const isNew = ({ date, box }: DateChoice) =>
    !first.choices.some(
      (old) => old.date === date || (isSettled(old) && isSamePlace(old.box, box)),
    );
  const more = first.expiresOn === null ? second.choices.filter(isNew) : [];
  return { ...first, type: second.type, number, choices: [...first.choices, ...more] };
}
