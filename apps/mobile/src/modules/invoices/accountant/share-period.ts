import { type Invoice, invoicesApi } from '@tandem/core/api/invoices';
import type { CsvDialect } from '@tandem/core/csv';
import type { DateRange } from '@tandem/core/dates';
import { periodPages } from '@tandem/core/invoice-pages';
import { documentsIn, inBookOrder } from '@tandem/core/invoices';
import { shareFile } from '@/adapters/files/files';
import { sharePdf } from '@/adapters/files/print';
import { call } from '@/data/api';
import type { IssuerId } from '../issuer';
import { readFonts } from '../sharing';

type Period = DateRange & { issuerId: IssuerId };

export async function sharePeriodPdf(period: Period) {
  const invoices: Invoice[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(invoicesApi.ofPeriod, {
      query: { ...period, cursor },
    });
    invoices.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const documents = documentsIn(invoices, period).sort(inBookOrder);
  const sender = invoices[0]?.issuerName ?? '';
  await sharePdf(periodPages(documents, { days: period, sender }, await readFonts()));
}

export async function sharePeriodZip(period: Period, dialect: CsvDialect) {
  await shareFile({
    name: `invoices-${period.from}-${period.to}.zip`,
    mediaType: invoicesApi.exportPeriod.download,
    content: await call(invoicesApi.exportPeriod, { query: { ...period, dialect } }),
  });
}
