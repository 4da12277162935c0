import type { IsoDate } from '../../dates';
import type { Kind } from '../fields/document-type';
import type { RecognisedPage } from '../page/recognised-page';
import type { Passage } from '../text/passages';
import type { Language } from '../vocabulary';

/** All that is known of a page when its dates are weighed. */
export interface Sheet {
  page: RecognisedPage;
  passages: Passage[];
  language: Language | undefined;
  kind: Kind;
  title: Passage | undefined;
  today: IsoDate;
  isBlurry: boolean;
  hasGlare: boolean;
}

/** A licence or another paper may be for life, so that its only date is something else's. */
export const mustEnd = ({ kind }: Sheet) => kind === 'medical' || kind === 'insurance';
