import { z } from 'zod';
import { documentFields, type DocumentType, type PilotDocument } from '../api/documents';
import type { PhotoProblem, Reading } from '../api/reading';
import { isoDate } from '../dates';

/** The form as it stands on the screen. Nothing chosen is the empty string. */
export interface DocumentValues {
  type: DocumentType | '';
  title: string;
  number: string;
  expiresOn: string;
  noExpiry: boolean;
  /** Whether the pilot agrees, here and now, to medicals being kept. */
  consents: boolean;
}

export const BLANK_DOCUMENT: DocumentValues = {
  type: '',
  title: '',
  number: '',
  expiresOn: '',
  noExpiry: false,
  consents: false,
};

export function documentValues({ type, title, number, expiresOn }: PilotDocument): DocumentValues {
  return {
    type,
    title,
    number,
    expiresOn: expiresOn ?? '',
    noExpiry: expiresOn === null,
    consents: false,
  };
}

const EVEN_WITH_OTHER_ERRORS = { when: () => true };

/** An empty date is never taken for "no expiry": a missed date would mean missed alerts. */
export function documentForm({ hasConsented }: { hasConsented: boolean }) {
  return documentFields
    .extend({ expiresOn: z.string(), noExpiry: z.boolean(), consents: z.boolean() })
    .superRefine(({ type, expiresOn, noExpiry, consents }, context) => {
      const refuse = (field: keyof DocumentValues, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const dateIssue = noExpiry ? undefined : isoDate.safeParse(expiresOn).error?.issues[0];
      if (dateIssue) {
        refuse('expiresOn', expiresOn ? dateIssue.message : 'Choose the date, or No expiry');
      }
      if (type === 'medical' && !hasConsented && !consents) {
        refuse('consents', 'A medical can be kept only with your consent');
      }
    }, EVEN_WITH_OTHER_ERRORS)
    .transform(({ type, title, number, expiresOn, noExpiry }) => ({
      type,
      title,
      number,
      expiresOn: noExpiry ? null : expiresOn,
    }));
}

/** What a reading can fill in. `expiry` stands for both the date and "no expiry". */
export type ReadField = 'type' | 'number' | 'expiry';

/**
 * What a reading puts into the form. It leaves alone what the pilot has set, and what it did not
 * find goes back to how the form began. A date that is not sure is never filled in.
 */
export function valuesFromReading(
  reading: Reading | null,
  setByPilot: readonly ReadField[],
  start = BLANK_DOCUMENT,
) {
  const sureDate = reading?.sure ? reading.expiresOn : null;
  const open = (field: ReadField) => !setByPilot.includes(field);
  return {
    ...(open('type') && { type: reading?.type ?? start.type }),
    ...(open('number') && { number: reading?.number ?? start.number }),
    ...(open('expiry') && { expiresOn: sureDate ?? '', noExpiry: reading?.noExpiry ?? false }),
  } satisfies Partial<DocumentValues>;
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
    message: 'Lay the licence, medical or policy flat, and fill the frame with it.',
  },
};
