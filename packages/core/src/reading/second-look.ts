import type { DateChoice } from '../api/reading';
import { WHOLE_DOCUMENT } from './evidence/candidates';
import { centreOf, distance } from './geometry';
import { hasSoftPrint, photoProblems } from './page/photo-problems';
import type { RecognisedPage } from './page/recognised-page';
import type { PageReading } from './read-document';

const isSamePlace = ({ box: a }: DateChoice, { box: b }: DateChoice) =>
  distance(centreOf(a), centreOf(b)) < a.height / 2;

const clearChoices = ({ choices, legibleDates }: PageReading) =>
  choices.filter(({ date }) => legibleDates.includes(date));

/** Blur can hide a heading or change a digit, so it is undone even when the date seems sure. */
export function deservesSecondLook(
  { sure, noExpiry, problems }: PageReading,
  page: RecognisedPage,
): boolean {
  if (problems.includes('glare') || problems.includes('cutOff')) return false;
  return photoProblems(page).includes('blurry') || (!sure && !noExpiry && hasSoftPrint(page));
}

/** Whether `other` clearly read a rival that it prefers, likes as well, or that `reading` lacks. */
function isContradicted({ expiresOn, legibleDates }: PageReading, other: PageReading): boolean {
  const isLabelled = (date: string | null) =>
    other.choices.some((choice) => choice.date === date && choice.label === WHOLE_DOCUMENT);
  return clearChoices(other)
    .filter(({ date }) => date !== expiresOn)
    .some(
      ({ date }) =>
        date === other.expiresOn ||
        (isLabelled(date) && isLabelled(expiresOn)) ||
        !legibleDates.includes(date),
    );
}

/** The choices of both, without the other's doubtful readings of what `best` read clearly. */
function joinedChoices(best: PageReading, other: PageReading): DateChoice[] {
  const isMisread = (choice: DateChoice) =>
    !other.legibleDates.includes(choice.date) &&
    clearChoices(best).some((clear) => isSamePlace(clear, choice));
  const isNew = ({ date }: DateChoice) => best.choices.every((old) => old.date !== date);
  return [...best.choices, ...other.choices.filter((one) => isNew(one) && !isMisread(one))];
}

/** Joins the readings of a photo as it is and with its blur undone. Either can veto a sure date. */
export function betterReading(first: PageReading, second: PageReading): PageReading {
  const isFirstPoor = first.type === null || first.problems.includes('blurry');
  const [best, other] =
    second.sure || (second.type !== null && isFirstPoor) ? [second, first] : [first, second];
  const number = best.number ?? other.number;
  if (best.sure && !isContradicted(best, other)) return { ...best, number };
  const problems = first.problems.filter((one) => one !== 'notADocument' || best.type === null);
  return { ...best, number, problems, sure: false, choices: joinedChoices(best, other) };
}
