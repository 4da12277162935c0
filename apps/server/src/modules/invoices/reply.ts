import type { Invoice, InvoiceEvent, Issuer } from '@tandem/core/api/invoices';
import {
  invoiceNumber,
  invoiceTotals,
  lineAmounts,
  paymentReference,
  pricingFor,
} from '@tandem/core/invoices';
import { invoicePayloads } from '@tandem/core/payment-payloads';
import type { StoredInvoice, StoredLine } from './tables';

export function numberOf({ year, sequence }: Pick<StoredInvoice, 'year' | 'sequence'>) {
  return year === null || sequence === null ? null : invoiceNumber(year, sequence);
}

/** All but the lines and history. Only a draft needs `lines`, for totals that are not yet frozen. */
export function invoiceHead(row: StoredInvoice, lines: StoredLine[], presentIssuer: Issuer) {
  const issuer = row.issuer ?? presentIssuer;
  const pricing = pricingFor(issuer, row);
  const totals = invoiceTotals(lines, pricing);
  const number = numberOf(row);
  return {
    ...row,
    ...pricing,
    issuer,
    issuerType: row.operatorId ? ('operator' as const) : ('pilot' as const),
    issuerId: row.operatorId ?? row.pilotId,
    number,
    reference: number && paymentReference(number),
    currency: 'EUR' as const,
    netTotal: row.netTotal ?? totals.netTotal,
    vatTotal: row.vatTotal ?? totals.vatTotal,
    grossTotal: row.grossTotal ?? totals.grossTotal,
  };
}

export function wholeInvoice(
  row: StoredInvoice,
  { lines, history }: { lines: StoredLine[]; history: InvoiceEvent[] },
  presentIssuer: Issuer,
): Invoice {
  const head = invoiceHead(row, lines, presentIssuer);
  const priced = lines.map((line) => ({
    ...line,
    vatRate: head.vatRate,
    ...lineAmounts(line, head),
  }));
  const invoice = { ...head, lines: priced, history };
  return { ...invoice, ...invoicePayloads(invoice) };
}
