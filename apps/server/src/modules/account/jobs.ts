import { invoiceFiles } from '@tandem/core/accounting';
import type { Invoice } from '@tandem/core/api/invoices';

export function drawInvoices(invoices: Invoice[]) {
  return invoices.flatMap((invoice) =>
    invoiceFiles(invoice).map((file) => ({ ...file, invoiceId: invoice.id })),
  );
}
