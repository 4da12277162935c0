import type { DateChoice, PhotoBox, PhotoProblem, Reading } from '../api/reading';
import type { IsoDate } from '../dates';
import { findNumber } from './document-number';
import { findType } from './document-type';
import { isLegible } from './doubts';
import { findExpiry, guessExpiry } from './expiry';
import { bottomOf, grown, rightOf } from './geometry';
import { showsNoExpiry } from './missing-values';
import { clamp } from './numbers';
import type { Offer } from './offers';
import { findPageDates } from './page-dates';
import { boxInPhoto, toPassages, type Excerpt } from './passages';
import { photoProblems } from './photo-problems';
import type { RecognisedPage } from './recognised-page';

export interface PageReading extends Omit<
  Reading,
  'rotation' | 'corners' | 'size' | 'page' | 'pages'
> {
  /** Every date on the page whose characters are beyond doubt, whatever it is the date of. */
  legibleDates: IsoDate[];
}

function fractionsOf(excerpt: Excerpt, page: RecognisedPage): PhotoBox {
  const { lineHeight } = excerpt.passage;
  const box = grown(boxInPhoto(excerpt), 0.35 * lineHeight, 0.2 * lineHeight);
  const across = (pixels: number) => clamp(pixels / page.width, 0, 1);
  const down = (pixels: number) => clamp(pixels / page.height, 0, 1);
  const [x, y] = [across(box.x), down(box.y)];
  return { x, y, width: across(rightOf(box)) - x, height: down(bottomOf(box)) - y };
}

function choicesOf(offers: readonly Offer[], page: RecognisedPage): DateChoice[] {
  const choices = offers.flatMap(({ printed, label }) =>
    [printed.date, ...printed.alternatives].map((date) => ({
      date,
      label,
      box: fractionsOf(printed, page),
    })),
  );
  return choices.filter(
    ({ date }, index) => choices.findIndex((other) => other.date === date) === index,
  );
}

const UNREAD: PageReading = {
  type: null,
  title: null,
  number: null,
  expiresOn: null,
  sure: false,
  noExpiry: false,
  choices: [],
  problems: [],
  legibleDates: [],
};

/** Chooses a document's type, number and expiry date from the text that was recognised on it. */
export function readDocument(page: RecognisedPage, today: IsoDate): PageReading {
  const passages = toPassages(page.lines, today);
  const dates = findPageDates(passages);
  const type = findType(passages);
  const problems = photoProblems(page);
  if (!type) {
    const isPoorPhoto = problems.includes('dark') || problems.includes('blurry');
    if (!isPoorPhoto) return { ...UNREAD, problems: [...problems, 'notADocument'] };
    // A certificate has several dates; one alone is as likely on a ticket or a receipt.
    const { offers } = guessExpiry({ dates: dates.length > 1 ? dates : [], today });
    return { ...UNREAD, problems, choices: choicesOf(offers, page) };
  }

  const evidence = { page, passages, dates, type, today, isBlurry: problems.includes('blurry') };
  const { offers, expiry, doubts } = findExpiry(evidence);
  const number = findNumber(passages, type);
  const sure = expiry !== undefined && doubts.length === 0;
  const noExpiry =
    [offers, doubts, problems].every(({ length }) => length === 0) && showsNoExpiry(evidence);
  const cutOff: PhotoProblem[] = doubts.includes('touchesFrame') ? ['cutOff'] : [];
  return {
    type,
    title: null,
    number,
    expiresOn: expiry?.date ?? null,
    sure,
    noExpiry,
    choices: choicesOf(offers, page),
    legibleDates: dates.filter((one) => isLegible(one, evidence)).map(({ date }) => date),
    // A photo that gave everything needs no retake, however it looks.
    problems: sure && number ? [] : [...new Set([...cutOff, ...problems])],
  };
}
