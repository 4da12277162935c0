import type { PageReading } from './read-document';

/** Where nothing of a document is hidden, an open expiry is most often due to a misread label. */
export function deservesSecondLook({ sure, noExpiry, problems }: PageReading): boolean {
  return !sure && !noExpiry && problems.every((one) => one === 'blurry' || one === 'dark');
}

/** A second look may settle what the first left open. It never overrules the first one's date. */
export function betterReading(first: PageReading, second: PageReading): PageReading {
  const agrees = first.expiresOn === null || first.expiresOn === second.expiresOn;
  if (!second.sure || !agrees || second.type !== first.type) return first;
  return { ...second, number: first.number ?? second.number };
}
