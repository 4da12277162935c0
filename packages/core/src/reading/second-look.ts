import type { DateChoice } from '../api/reading';
import { centreOf, distance, type Box } from './geometry';
import { WHOLE_DOCUMENT } from './evidence/candidates';
import { hasSoftPrint } from './page/photo-problems';
import type { RecognisedPage } from './page/recognised-page';
import type { PageReading } from './read-document';

const isSamePlace = (a: Box, b: Box) => distance(centreOf(a), centreOf(b)) < a.height / 2;

/** Only soft print is worth it. A page that was read well and leaves the date open would get a second throw. */
export function deservesSecondLook(
  { sure, noExpiry, problems }: PageReading,
  page: RecognisedPage,
): boolean {
  const isHidden = problems.includes('glare') || problems.includes('cutOff');
  return !sure && !noExpiry && !isHidden && hasSoftPrint(page);
}

/**
 * A second look may find the label of a date that the first read clearly. Any other date from it
 * is only offered: a doubtful digit must not get a second chance to look certain.
 */
export function betterReading(first: PageReading, second: PageReading): PageReading {
  if (first.type !== null && second.type !== first.type) return first;
  const number = first.number ?? second.number;
  const losesRival = first.choices.some(
    ({ date }) => first.legibleDates.includes(date) && !second.legibleDates.includes(date),
  );
  // Two dates that both had a label stay rivals, whichever of them the second look likes better.
  const hadRival = first.choices.some(
    ({ date, label }) => date !== second.expiresOn && label === WHOLE_DOCUMENT,
  );
  if (
    second.sure &&
    !losesRival &&
    !hadRival &&
    first.legibleDates.some((date) => date === second.expiresOn)
  ) {
    return { ...second, number };
  }
  const isSettled = ({ date }: DateChoice) => first.legibleDates.includes(date);
  const isNew = ({ date, box }: DateChoice) =>
    !first.choices.some(
      (old) => old.date === date || (isSettled(old) && isSamePlace(old.box, box)),
    );
  const more = first.expiresOn === null ? second.choices.filter(isNew) : [];
  return {
    ...first,
    type: second.type,
    title: second.title,
    problems: first.type === second.type ? first.problems : second.problems,
    number,
    choices: [...first.choices, ...more],
  };
}
