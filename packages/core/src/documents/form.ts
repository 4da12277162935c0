import { z } from 'zod';
import {
  documentFields,
  type DocumentType,
  lacksTitle,
  type PilotDocument,
  TITLE_NEEDED,
} from '../api/documents';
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
    .superRefine(({ type, title, expiresOn, noExpiry, consents }, context) => {
      const refuse = (field: keyof DocumentValues, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const dateIssue = noExpiry ? undefined : isoDate.safeParse(expiresOn).error?.issues[0];
      if (dateIssue) {
        refuse('expiresOn', expiresOn ? dateIssue.message : 'Choose the date, or No expiry');
      }
      if (lacksTitle({ type, title })) refuse('title', TITLE_NEEDED);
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
