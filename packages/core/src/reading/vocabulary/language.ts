/** Words that say what a date is. */
type DateWord =
  /** Can only mean the last day. */
  | 'expiry'
  /** "Valid" or "period", which may stand before a first day, a last day or both. */
  | 'validity'
  | 'until'
  | 'from'
  /** May stand between "until" or "from" and the date. */
  | 'filler'
  | 'endOfMonth'
  | 'months'
  | 'years'
  | 'noExpiry'
  /** Stands in a table's cell in place of a date. */
  | 'notApplicable'
  | 'issue'
  | 'birth'
  | 'exam'
  /** "Next" or "due". */
  | 'next';

/** Words that name one kind of thing, and so say whose a date or a number is. */
export const SUBJECTS = [
  'medical',
  'class',
  'lapl',
  'insurance',
  'policy',
  'cover',
  'licence',
  // Licences that do not expire unless they say so.
  'lifelong',
  'rating',
  'otherRating',
  'firstAid',
  'radio',
  'passport',
  'identityCard',
  // A reserve's repack or a wing's inspection.
  'equipment',
  // Any other permit that a person holds: to drive, to reside, to guide.
  'otherPermit',
  // Never the document itself: an earlier certificate, an ECG, the examiner, a payment, an offer.
  'unrelated',
  // Dated papers that nobody keeps: a voucher, a ticket.
  'otherPaper',
] as const;

export type Meaning =
  | DateWord
  | (typeof SUBJECTS)[number]
  | 'singlePilot'
  | 'tandem'
  | 'member'
  | 'certificate'
  | 'card'
  /** The sport and its pilots, which hint at a licence when nothing says otherwise. */
  | 'flying'
  | 'number'
  /** Marks a number as belonging to something else: a phone, a tax office, a doctor. */
  | 'otherNumber'
  /** The label of a field that holds words, such as the name. */
  | 'field'
  /** Words that change nothing in a label: "date", "this", "details". */
  | 'plain'
  /** Signs of a country that writes the month first, and of one that does not. */
  | 'monthFirst'
  | 'dayFirst';

export interface Language {
  /** The names of the months come from these locales. */
  locales: string[];
  /** Months as forms print them and the locales do not. */
  moreMonths?: Record<string, number>;
  /** How "two years" is counted. */
  numerals?: Record<string, number>;
  /**
   * Comma-separated. Case, accents and spaces do not count. A phrase of up to four letters must be
   * a whole word; a longer one may begin or end a word, and may be slightly misread.
   */
  phrases: Partial<Record<Meaning, string>>;
}
