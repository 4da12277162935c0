// PostgreSQL stores neither NUL nor half of a surrogate pair. Direction marks reorder the text
// around them. The two joiners stay, since emoji and some scripts are spelled with them.
const INVISIBLE =
  /[^\P{Cc}\n\t]|[\ud800-\udfff\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

/** Text as it reads, without what a copy from another app brings along unseen. */
export function visibleText(typed: string): string {
  return typed
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

export function withPlainDashes(typed: string): string {
  return typed.replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** A number or code copied from a letter or a signature, as in `IBAN: SI56…` or `tel:+386…`. */
export function withoutLabel(typed: string): string {
  return withPlainDashes(typed).replace(/^[^:\d@]*:\s*/, '');
}
