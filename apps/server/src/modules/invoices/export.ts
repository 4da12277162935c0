import { MAX_PAGE_SIZE } from '@tandem/core/api/endpoint';
import { invoicesApi, type Invoice } from '@tandem/core/api/invoices';
import { cancellationPage, invoicePage } from '@tandem/core/invoice-pages';
import { wasIssued } from '@tandem/core/invoices';
import type { Call } from '../../http/api';
import { asIssuer } from './issuers';
import { completeInvoices, pageOfInvoices } from './queries';

function pagesOf(invoice: Invoice) {
  if (!wasIssued(invoice)) return [];
  const original = { fileName: `${invoice.number}.html`, html: invoicePage(invoice).html };
  if (invoice.status !== 'void') return [original];
  const { html } = cancellationPage(invoice);
  return [original, { fileName: `${invoice.number}-cancellation.html`, html }];
}

/** All of the caller's own invoices, as the API gives them and as pages to print. */
export async function exportInvoices(call: Call) {
  const asPilot = await asIssuer(call, null);
  const invoices: Invoice[] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageOfInvoices(asPilot, { limit: MAX_PAGE_SIZE, cursor });
    const complete = await completeInvoices(asPilot, items);
    invoices.push(...complete.map((invoice) => invoicesApi.get.reply.parse(invoice)));
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return { invoices, pages: invoices.flatMap(pagesOf) };
}
