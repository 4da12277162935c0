import { createHash } from 'node:crypto';
import { invoice as invoiceReply, type Invoice, type Issuer } from '@tandem/core/api/invoices';
import { yearOf } from '@tandem/core/dates';
import {
  cancellationNumber,
  invoiceNumber,
  invoiceTotals,
  isPayable,
  lineAmounts,
  netUnitPrice,
  vatTermsFor,
  wordingOf,
} from '@tandem/core/invoices';
import type { StoredInvoice, StoredLine } from './tables';

// An issued invoice is read as it was stored. Only a draft's gaps are worked out here.

export function numberOf({ year, sequence }: Pick<StoredInvoice, 'year' | 'sequence'>) {
  return year === null || sequence === null ? null : invoiceNumber(year, sequence);
}

/** All but the lines and history. Only a draft needs `lines`, for its totals. */
export function invoiceHead(
  row: StoredInvoice,
  lines: Pick<StoredLine, 'qty' | 'unitPrice' | 'discount'>[],
  presentIssuer: Issuer,
) {
  const issuer = row.issuer ?? presentIssuer;
  const { vatTreatment, vatRate, pricesIncludeVat, netTotal, vatTotal, grossTotal } = row;
  const terms =
    row.issuer && vatTreatment
      ? { vatTreatment, vatRate, pricesIncludeVat }
      : vatTermsFor(issuer, row);
  return {
    ...row,
    ...terms,
    ...(netTotal && vatTotal && grossTotal
      ? { netTotal, vatTotal, grossTotal }
      : invoiceTotals(lines, terms)),
    vatTreatmentChosen: vatTreatment !== null,
    issuer,
    issuerType: row.operatorId ? ('operator' as const) : ('pilot' as const),
    issuerId: row.operatorId ?? row.pilotId,
    issuerName: issuer.name,
    number: numberOf(row),
    currency: 'EUR' as const,
  };
}

/** Leaves out the lines' ids, which every save renews. */
function revisionOf(draft: Invoice): string {
  const lines = draft.lines.map((line) => ({ ...line, id: '' }));
  const shown = JSON.stringify(invoiceReply.parse({ ...draft, lines }));
  return createHash('sha256').update(shown).digest('base64url');
}

type Parts = Pick<Invoice, 'history' | 'replacedBy'> & { lines: StoredLine[] };

export function wholeInvoice(row: StoredInvoice, parts: Parts, presentIssuer: Issuer): Invoice {
  const { upnPayload, sepaPayload, ...head } = invoiceHead(row, parts.lines, presentIssuer);
  const { voidedOn, cancellationSequence } = row;

  function workedOut(line: StoredLine) {
    const amounts = lineAmounts(line, head);
    return { ...amounts, netPrice: netUnitPrice({ net: amounts.net, qty: line.qty }) };
  }

  const invoice: Invoice = {
    ...head,
    ...parts,
    lines: parts.lines.map((line) => ({
      ...line,
      ...(line.amounts ?? workedOut(line)),
      vatRate: head.vatRate,
    })),
    wording: row.wording ?? wordingOf(head),
    cancellationNumber:
      voidedOn && cancellationSequence
        ? cancellationNumber(yearOf(voidedOn), cancellationSequence)
        : null,
    revision: null,
    ...(isPayable(head) && upnPayload && sepaPayload && { upnPayload, sepaPayload }),
  };
  return row.status === 'draft' ? { ...invoice, revision: revisionOf(invoice) } : invoice;
}
