import type { UsualLine } from '../api/invoices';
import { foldForSearch } from '../fields';
import { freeLinesOf, type LineContent } from './flight-lines';

const MAX_USUAL_LINES = 6;

export function isSameExtra(a: Pick<UsualLine, 'description'>, b: Pick<UsualLine, 'description'>) {
  return foldForSearch(a.description) === foldForSearch(b.description);
}

/** A recipient's extras after another invoice: the latest first, each at its latest price. */
export function usualLinesAfter(earlier: UsualLine[], lines: readonly LineContent[]): UsualLine[] {
  const charged = freeLinesOf(lines).filter(({ discount }) => !discount);
  return [...charged, ...earlier]
    .filter((line, index, all) => all.findIndex((other) => isSameExtra(line, other)) === index)
    .slice(0, MAX_USUAL_LINES)
    .map(({ description, unitPrice }) => ({ description, unitPrice }));
}
