import type { Reading } from '../api/reading';

const worthOf = ({ sure, expiresOn, choices, noExpiry, type }: Reading) =>
  [sure, expiresOn !== null, choices.length > 0 || noExpiry, type !== null].filter(Boolean).length;

/**
 * The reading of a PDF's pages as a whole. Its fields come from the page that holds the date, since
 * a page of terms can pass for a licence. The date is sure only if no other page names another.
 */
export function bestPage(pages: readonly Reading[]): Reading {
  const best = pages.reduce((one, next) => (worthOf(next) > worthOf(one) ? next : one));
  const isContradicted = pages.some(
    ({ expiresOn }) => expiresOn !== null && expiresOn !== best.expiresOn,
  );
  const numbered = [best, ...pages].find(
    ({ type, number }) => type === best.type && number !== null,
  );
  return { ...best, sure: best.sure && !isContradicted, number: numbered?.number ?? null };
}
