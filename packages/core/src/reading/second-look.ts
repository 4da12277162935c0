import type { PageReading } from './read-document';

/** In a good photo of a document, an open expiry is most often due to a misread label. */
export function deservesSecondLook({ sure, noExpiry, problems }: PageReading): boolean {
  return !sure && !noExpiry && problems.length === 0;
}

/** A second look may settle what the first left open. It never overrules the first one's date. */
export function betterReading(first: PageReading, second: PageReading): PageReading {
  const agrees = first.expiresOn === null || first.expiresOn === second.expiresOn;
  if (!second.sure || !agrees || second.type !== first.type) return first;
  return { ...second, number: first.number ?? second.number };
}
