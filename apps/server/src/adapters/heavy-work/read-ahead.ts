import { Readable } from 'node:stream';

/** Works on the next item while this one is used, so that database, worker and reply overlap. */
export const readAhead = <Item>(items: AsyncIterable<Item>): AsyncIterable<Item> =>
  Readable.from(items, { highWaterMark: 1 });
