import { eq } from 'drizzle-orm';
import { MAX_PAGE_SIZE, type Page } from '@tandem/core/api/endpoint';
import type { Heavy } from '../../adapters/heavy-work/pool';
import { readAhead } from '../../adapters/heavy-work/read-ahead';
import type { ZipEntry } from '../../adapters/zip';
import type { Call, Transact } from '../../call';
import { everyInvoice, invoiceRecipients } from '../invoices';
import type * as jobs from './jobs';

/** What an export is made with. Each step is short, so that others are served in between. */
export interface Exporting {
  transact: Transact;
  heavy: Heavy;
}

export const json = (name: string, value: unknown): ZipEntry => ({
  name: `${name}.json`,
  content: JSON.stringify(value, null, 2),
});

/** A list of any length, one item to a line. */
export function longJson<Item>(
  name: string,
  pages: AsyncIterable<Item[]>,
  shown: (item: Item) => unknown = (item) => item,
): ZipEntry {
  async function* pieces() {
    let separator = '';
    yield '[';
    for await (const page of readAhead(pages)) {
      if (page.length === 0) continue;
      yield separator + page.map((item) => `\n${JSON.stringify(shown(item))}`).join(',');
      separator = ',';
    }
    yield '\n]\n';
  }
  return { name: `${name}.json`, content: pieces() };
}

export async function* everyPage<Item>(
  transact: Transact,
  list: (call: Call, page: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await transact((call) => list(call, { limit: MAX_PAGE_SIZE, cursor }));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function recipientsOf({ db }: Call, issuerId: string): Promise<ZipEntry> {
  const billed = eq(invoiceRecipients.issuerId, issuerId);
  return json('recipients', await db.select().from(invoiceRecipients).where(billed));
}

/** Invoices as the API gives them, and each issued one as a page to print and as e-SLOG. */
export async function* invoiceEntries(
  { transact, heavy }: Exporting,
  whose: Parameters<typeof everyInvoice>[1],
): AsyncGenerator<ZipEntry> {
  const folder = whose.received ? 'received-invoices' : 'invoices';
  yield longJson(folder, everyInvoice(transact, whose));

  const run = heavy.jobsOf<typeof jobs>('account');
  async function* drawnPages() {
    for await (const invoices of readAhead(everyInvoice(transact, whose))) {
      yield run('drawInvoices', invoices);
    }
  }
  for await (const files of readAhead(drawnPages())) {
    for (const { invoiceId, name, content } of files) {
      // Two pilots can use the same number.
      yield { name: `${folder}/${whose.received ? `${invoiceId}/` : ''}${name}`, content };
    }
  }
}
