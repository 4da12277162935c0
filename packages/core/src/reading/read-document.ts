import type { DateChoice, PhotoBox, Reading } from '../api/reading';
import type { IsoDate } from '../dates';
import { findCandidates } from './evidence/candidates';
import { isLegible, touchesFrame } from './evidence/legibility';
import type { Sheet } from './evidence/sheet';
import { findNumber } from './fields/document-number';
import { callsItselfALicence, findKind, suggestTitle, typeOf } from './fields/document-type';
import { findExpiry } from './fields/expiry';
import type { Offer } from './fields/offers';
import { bottomOf, grown, rightOf } from './geometry';
import { clamp } from './numbers';
import { hasSoftPrint, photoProblems } from './page/photo-problems';
import type { RecognisedPage } from './page/recognised-page';
import { boxInPhoto, readText, type Excerpt } from './text/passages';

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

const choicesOf = (offers: readonly Offer[], page: RecognisedPage): DateChoice[] =>
  offers
    .filter(({ date }, index) => offers.findIndex((other) => other.date === date) === index)
    .map(({ date, label, source }) => ({ date, label, box: fractionsOf(source, page) }));

/** Chooses a document's type, number and expiry date from the text that was recognised on it. */
export function readDocument(page: RecognisedPage, today: IsoDate): PageReading {
  const { passages, language } = readText(page.lines, today);
  const problems = photoProblems(page);
  const { kind = 'certificate', title } = findKind(passages) ?? {};
  const found = title !== undefined && kind !== 'otherPaper';
  const [isBlurry, hasGlare] = [problems.includes('blurry'), problems.includes('glare')];
  const sheet: Sheet = { page, passages, language, kind, title, today, isBlurry, hasGlare };
  const dates = findCandidates(sheet);
  const { offers, noExpiry, ...expiry } = findExpiry(dates, sheet);

  // Without a known title, only poor print keeps a page with several dates from being a receipt.
  const isPoor = isBlurry || problems.includes('dark');
  const isDocument = found || (!title && dates.length > 1 && (isPoor || hasSoftPrint(page)));
  const isNamed = found && (kind !== 'licence' || passages.some(callsItselfALicence));
  const chosen = isNamed ? expiry.chosen : undefined;
  const sure = expiry.sure && chosen !== undefined;
  const number = found ? findNumber(passages, typeOf(kind)) : null;
  if (dates.some((date) => touchesFrame(date, sheet))) problems.unshift('cutOff');
  if (!isDocument && !isPoor) problems.push('notADocument');
  return {
    type: found ? typeOf(kind) : null,
    title: found ? suggestTitle(kind, title) : null,
    number,
    expiresOn: chosen?.date ?? null,
    sure,
    noExpiry: noExpiry && problems.length === 0,
    choices: isDocument ? choicesOf(offers, page) : [],
    legibleDates: dates.filter((one) => isLegible(one, sheet)).map(({ date }) => date),
    // A photo that gave everything needs no retake, however it looks.
    problems: sure && number ? [] : [...new Set(problems)],
  };
}
