import type { PhotoProblem, Reading } from '../api/reading';
import type { DocumentValues } from './form';
import { sharesNumber } from './renewal';

/** What a reading can fill in. `expiry` stands for both the date and "no expiry". */
export const READ_FIELDS = ['type', 'title', 'number', 'expiry'] as const;
export type ReadField = (typeof READ_FIELDS)[number];

/** A form, and how it came to hold what it does. */
export interface FilledForm {
  start: DocumentValues;
  values: DocumentValues;
  /** No reading changes these. */
  setByPilot: readonly ReadField[];
  /** Typed for a photo that has been replaced. They stay unless the new one shows otherwise. */
  setBeforeRetake: readonly ReadField[];
}

export const showsExpiry = ({ choices, noExpiry }: Reading) => noExpiry || choices.length > 0;

export function offersExpiry(reading: Reading, { expiresOn, noExpiry }: DocumentValues): boolean {
  return noExpiry ? reading.noExpiry : reading.choices.some(({ date }) => date === expiresOn);
}

function contradicts(reading: Reading, values: DocumentValues, field: ReadField): boolean {
  const { type, number } = reading;
  if (type && values.type && type !== values.type) return true;
  if (field === 'number') return number !== null && !sharesNumber({ number }, values);
  return field === 'expiry' && showsExpiry(reading) && !offersExpiry(reading, values);
}

/**
 * What a reading puts into the form. It leaves alone what the pilot has set, and what it did not
 * find goes back to how the form began. A date that is not sure is never filled in.
 */
export function valuesFromReading(reading: Reading | null, form: FilledForm) {
  const { start, values, setByPilot, setBeforeRetake } = form;
  const sureDate = reading?.sure ? reading.expiresOn : null;
  function open(field: ReadField) {
    if (setByPilot.includes(field)) return false;
    if (!setBeforeRetake.includes(field)) return true;
    return reading !== null && contradicts(reading, values, field);
  }
  return {
    ...(open('type') && { type: start.type || (reading?.type ?? '') }),
    ...(open('title') && { title: start.title || (reading?.title ?? '') }),
    ...(open('number') && { number: reading?.number ?? start.number }),
    ...(open('expiry') && { expiresOn: sureDate ?? '', noExpiry: reading?.noExpiry ?? false }),
  } satisfies Partial<DocumentValues>;
}

/** The form once the photo that gave `reading` is replaced. A date chosen from it goes with it. */
export function afterRetake(form: FilledForm, reading: Reading | null) {
  const wasOffered = reading !== null && offersExpiry(reading, form.values);
  const typed = [...new Set([...form.setByPilot, ...form.setBeforeRetake])];
  return {
    setByPilot: [],
    setBeforeRetake: typed.filter((field) => field !== 'expiry' || !wasOffered),
  };
}

/** The back adds what the front lacks, but never overrules it. */
export function joinReadings(front: Reading | null, back: Reading | null): Reading | null {
  if (!front || !back) return front ?? back;
  const choices = [...front.choices, ...back.choices].filter(
    ({ date }, index, all) => all.findIndex((choice) => choice.date === date) === index,
  );
  const dated = front.choices.length > 0 ? front : back;
  return {
    ...front,
    type: front.type ?? back.type,
    title: front.title ?? back.title,
    number: front.number ?? back.number,
    expiresOn: dated.expiresOn,
    // A front that says "no expiry" or that could not be read leaves a date on the back in doubt.
    sure: dated.sure && (dated === front || (!front.noExpiry && front.problems.length === 0)),
    noExpiry: front.noExpiry && choices.length === 0,
    choices,
  };
}

export const PHOTO_ADVICE: Record<PhotoProblem, { title: string; message: string }> = {
  blurry: {
    title: 'The photo is blurred',
    message: 'Hold the phone still, a little further away, and tap the page to focus.',
  },
  glare: {
    title: 'Glare hides part of the page',
    message: 'Tilt the page away from the light, and turn the torch off.',
  },
  dark: { title: 'The photo is too dark', message: 'Move into better light, or use the torch.' },
  cutOff: {
    title: 'Part of the page is cut off',
    message: 'Move back until all four corners are inside the frame.',
  },
  notADocument: {
    title: 'No document found',
    message: 'Lay the document flat, and fill the frame with it.',
  },
};
