import { eslogFile, type RegisterEntry } from '@tandem/core/accounting';
import { ApiError } from '@tandem/core/api/errors';
import { invoicesApi, type Invoice, type Period } from '@tandem/core/api/invoices';
import type { CsvDialect } from '@tandem/core/csv';
import { findDocument } from '@tandem/core/invoices';
import type { Heavy } from '../../../adapters/heavy-work/pool';
import { readAhead } from '../../../adapters/heavy-work/read-ahead';
import { streamZip, type ZipEntry } from '../../../adapters/zip';
import type { Api } from '../../../http/api';
import { asNamedIssuer } from '../issuers';
import type * as jobs from '../jobs';
import { findInvoice, pageOfInvoices } from '../queries';
import { inPages } from './export';
import { bookedIn, summarisePeriod } from './period';

async function* accountantsFiles(
  pages: AsyncIterable<Invoice[]>,
  heavy: Heavy,
  { dialect, ...period }: Period & { dialect: CsvDialect },
): AsyncGenerator<ZipEntry> {
  const run = heavy.jobsOf<typeof jobs>('invoices');
  async function* bookedPages() {
    for await (const invoices of readAhead(pages)) yield run('book', { invoices, period });
  }
  const entries: RegisterEntry[] = [];
  for await (const booked of readAhead(bookedPages())) {
    entries.push(...booked.entries);
    yield* booked.files;
  }
  yield { name: 'register.csv', content: await run('writeRegister', { entries, dialect }) };
}

export function accountingRoutes(api: Api): void {
  api.serve(invoicesApi.eslog, async ({ params, query, ...call }) => {
    const kind = query.cancellation ? 'cancellation' : 'invoice';
    const document = findDocument(await findInvoice(call, params.id), kind);
    if (!document) {
      const message = query.cancellation ? 'This invoice is not void' : 'This is still a draft';
      throw new ApiError('invoiceState', { message });
    }
    const { name, content } = eslogFile(document);
    return { fileName: name, body: Buffer.from(content) };
  });

  api.serve(invoicesApi.periodSummary, async ({ query, ...call }) =>
    summarisePeriod(await asNamedIssuer(call, query.issuerId), query),
  );

  api.serve(invoicesApi.ofPeriod, async ({ query, ...call }) => {
    const asIssuer = await asNamedIssuer(call, query.issuerId);
    return pageOfInvoices(asIssuer, bookedIn(asIssuer, query), query);
  });

  api.serveHeavy(invoicesApi.exportPeriod, async ({ query, transact, heavy }) => {
    // Refuses a stranger before the first byte.
    await transact((call) => asNamedIssuer(call, query.issuerId));
    const pages = inPages(transact, query.issuerId, (call) => bookedIn(call, query));
    return { fileName: 'invoices.zip', body: streamZip(accountantsFiles(pages, heavy, query)) };
  });
}
