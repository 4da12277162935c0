export type Meaning =
  /** A label that can only mean the last day. */
  | 'expiry'
  /** "Valid" or "period", which may stand before a first day, a last day or both. */
  | 'validity'
  | 'until'
  | 'from'
  /** Words that may stand between "until" or "from" and the date. */
  | 'filler'
  | 'endOfMonth'
  | 'noExpiry'
  /** Documents that do not expire unless they say so. */
  | 'lifelong'
  /** What stands in a table's cell in place of a date. */
  | 'notApplicable'
  | 'issue'
  | 'birth'
  | 'exam'
  | 'next'
  /** Marks a date as belonging to something else: an earlier certificate, an ECG, a payment. */
  | 'unrelated'
  | 'medical'
  | 'insurance'
  | 'licence'
  /** The sport and its pilots, which hint at a licence when nothing says otherwise. */
  | 'flying'
  | 'tandem'
  | 'otherRating'
  | 'class'
  | 'lapl'
  | 'singlePilot'
  | 'number'
  | 'certificate'
  | 'policy'
  | 'member'
  /** Marks a number as belonging to something else: a phone, a tax office, a doctor. */
  | 'otherNumber'
  /** Papers that speak of flying and are none of ours: a voucher, a wing's inspection report. */
  | 'otherPaper'
  /** Signs of a country that writes the month first, and of one that does not. */
  | 'monthFirst'
  | 'dayFirst';

export interface Language {
  /** The names of the months come from these locales. */
  locales: string[];
  /**
   * Comma-separated. Case, accents and spaces do not count. A phrase of up to four letters must be
   * a whole word; a longer one may begin or end a word, and may be slightly misread.
   */
  phrases: Partial<Record<Meaning, string>>;
}
