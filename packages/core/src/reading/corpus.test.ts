import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDocument } from './read-document';
import { achievements, unpackPage, withBlockBelow } from './testing/corpus';
import { decoyBlock } from './testing/decoys';

const TODAY = '2027-01-06';

const corpus = readFileSync(new URL('testing/corpus.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

it('is never sure of a wrong date in the corpus, and keeps all that it has reached there', () => {
  const faults = corpus.flatMap((page) => {
    const reading = readDocument(unpackPage(page), TODAY);
    const now = achievements(reading, page.truth);
    const lost = page.reached.split(' ').filter((one) => one && !now.includes(one));
    const isWrong = reading.sure && !now.includes('sure');
    return [
      ...lost.map((one) => `${page.name} lost: ${one}`),
      ...(isWrong ? [`${page.name} is wrong and sure`] : []),
    ];
  });
  expect(faults).toEqual([]);
}, 30_000);

it("is never sure of a wrong date when another thing's expiry is added to a page", () => {
  const decoy = fc
    .constantFrom('23.02.2027', '19.11.2027', '25.06.2028', '14.09.2031')
    .chain(decoyBlock);
  fc.assert(
    fc.property(fc.nat(corpus.length - 1), decoy, (index, block) => {
      const { name, truth } = corpus[index];
      const reading = readDocument(withBlockBelow(unpackPage(corpus[index]), block), TODAY);
      if (reading.sure) expect(reading.expiresOn, name).toBe(truth.expiresOn);
    }),
    { seed: 13, numRuns: 300 },
  );
}, 30_000);
