import { createHash } from 'node:crypto';

export const digestOf = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

/** What a reader or a bank's app gets from a page: its words in order, and its codes. */
export function printedOn({ html }: { html: string }) {
  const words = html.replace(/<(style|svg)[^]*?<\/\1>/g, '').replace(/<[^>]*>/g, ' ');
  const codes = [...html.matchAll(/<svg[^]*?<\/svg>/g)];
  return {
    words: words.replace(/\s+/g, ' ').trim(),
    codes: codes.map(([svg]) => digestOf(svg.match(/ d="[^"]*"/g)?.join() ?? svg)),
  };
}
