import type { IsoDate } from '../../dates';
import type { Kind } from '../fields/document-type';
import type { RecognisedPage } from '../page/recognised-page';
import type { Passage } from '../text/passages';
import type { LabelledDate } from './labelled-dates';

/** All that is known of a page when its dates are weighed. */
export interface Sheet {
  page: RecognisedPage;
  passages: Passage[];
  dates: LabelledDate[];
  kind: Kind;
  title: Passage | undefined;
  today: IsoDate;
  isBlurry: boolean;
  hasGlare: boolean;
}
