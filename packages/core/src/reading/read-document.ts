import type { DateChoice, PhotoBox, PhotoProblem, Reading } from '../api/reading';
import type { IsoDate } from '../dates';
import { findCandidates } from './evidence/candidates';
import { findLabelledDates } from './evidence/labelled-dates';
import { isLegible, touchesFrame } from './evidence/legibility';
import type { Sheet } from './evidence/sheet';
import { findNumber } from './fields/document-number';
import { callsItselfALicence, findKind, suggestTitle, typeOf } from './fields/document-type';
import { findExpiry } from './fields/expiry';
import { guesses, type Offer } from './fields/offers';
import { bottomOf, grown, rightOf } from './geometry';
import { clamp } from './numbers';
import { photoProblems } from './page/photo-problems';
import type { RecognisedPage } from './page/recognised-page';
import { boxInPhoto, toPassages, type Excerpt } from './text/passages';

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
  const choices = offers.flatMap(({ date, alternatives, label, source }) =>
    [date, ...alternatives].map((one) => ({ date: one, label, box: fractionsOf(source, page) })),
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
  const dates = findLabelledDates(passages);
  const problems = photoProblems(page);
  const found = findKind(passages);
  const { kind = 'certificate', title } = found ?? {};
  const [isBlurry, hasGlare] = [problems.includes('blurry'), problems.includes('glare')];
  const sheet: Sheet = { page, passages, dates, kind, title, today, isBlurry, hasGlare };
  if (!found) {
    if (!isBlurry && !problems.includes('dark'))
      return { ...UNREAD, problems: [...problems, 'notADocument'] };
    // A certificate has several dates; one alone is as likely on a ticket or a receipt.
    const offers = dates.length > 1 ? guesses(findCandidates(sheet), sheet) : [];
    return { ...UNREAD, problems, choices: choicesOf(offers, page) };
  }

  const { offers, noExpiry, ...expiry } = findExpiry(sheet);
  const chosen = kind !== 'licence' || callsItselfALicence(passages) ? expiry.chosen : undefined;
  const sure = expiry.sure && chosen !== undefined;
  const number = findNumber(passages, typeOf(kind));
  const cutOff: PhotoProblem[] = dates.some((date) => touchesFrame(date, sheet)) ? ['cutOff'] : [];
  return {
    type: typeOf(kind),
    title: suggestTitle(kind, title),
    number,
    expiresOn: chosen?.date ?? null,
    sure,
    noExpiry: noExpiry && problems.length === 0,
    choices: choicesOf(offers, page),
    legibleDates: dates.filter((one) => isLegible(one, sheet)).map(({ date }) => date),
    // A photo that gave everything needs no retake, however it looks.
    problems: sure && number ? [] : [...new Set([...cutOff, ...problems])],
  };
}
