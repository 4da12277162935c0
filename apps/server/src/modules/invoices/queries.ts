import { and, desc, eq, gt, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { MAX_INVOICE_FLIGHTS, type Invoice, type InvoiceFilter } from '@tandem/core/api/invoices';
import { instant } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { asIssuer, type IssuerCall } from './issuers';
import { invoiceHead, numberOf, wholeInvoice } from './reply';
import { invoiceEvents, invoiceLines, invoices, type StoredInvoice } from './tables';

export const WHOLE_INVOICES_A_PAGE = 50;

const listOrder = keyset<StoredInvoice>({
  columns: [invoices.listedAt, invoices.id],
  positionOf: (invoice) => [invoice.listedAt, invoice.id],
  position: z.tuple([instant, id]),
});

/** Core's `isPayable` and `daysOverdue`, for the database. */
export const unpaid = and(eq(invoices.status, 'issued'), gt(invoices.grossTotal, '0'));
export const overdue = ({ today }: IssuerCall) => and(unpaid, lt(invoices.dueDate, today));

function inStatus(call: IssuerCall, status: InvoiceFilter['status']) {
  if (status === 'overdue') return overdue(call);
  return status === 'issued' ? unpaid : status && eq(invoices.status, status);
}

export const issuedTo = ({ issuerId }: IssuerCall) =>
  and(eq(invoices.recipientOperatorId, issuerId), ne(invoices.status, 'draft'));

const hasLine = ({ db }: Call, lineId: string) =>
  inArray(
    invoices.id,
    db.select({ id: invoiceLines.invoiceId }).from(invoiceLines).where(eq(invoiceLines.id, lineId)),
  );

export interface OpenInvoice extends IssuerCall {
  row: StoredInvoice;
}

/** Finds an invoice and acts as its issuer. `lock` is for writers: it finds no received invoice. */
export async function openInvoice(call: Call, invoiceId: string, lock?: 'lock') {
  const query = call.db.select().from(invoices).where(eq(invoices.id, invoiceId));
  const row = onlyRow(await (lock ? query.for('update') : query));
  return { ...(await asIssuer(call, row.operatorId)), row } satisfies OpenInvoice;
}

function byInvoice<Part extends { invoiceId: string }>(parts: Part[]) {
  const grouped = new Map<string, Part[]>();
  for (const part of parts) {
    const siblings = grouped.get(part.invoiceId) ?? [];
    grouped.set(part.invoiceId, siblings);
    siblings.push(part);
  }
  return ({ id }: StoredInvoice) => grouped.get(id) ?? [];
}

const idsOf = (rows: StoredInvoice[]) => rows.map((row) => row.id);

const onAnyOf = (rows: StoredInvoice[]) => inArray(invoiceLines.invoiceId, idsOf(rows));

async function findLines({ db }: Call, rows: StoredInvoice[]) {
  return byInvoice(
    await db.select().from(invoiceLines).where(onAnyOf(rows)).orderBy(invoiceLines.position),
  );
}

/** Lines without the flights that they list, which are most of a large invoice. */
async function findQuantities({ db }: Call, rows: StoredInvoice[]) {
  const { invoiceId, qty, unitPrice, discount, flights } = invoiceLines;
  const listed = sql<number>`jsonb_array_length(${flights})`;
  return byInvoice(
    await db
      .select({ invoiceId, qty, unitPrice, discount, listed })
      .from(invoiceLines)
      .where(onAnyOf(rows)),
  );
}

/** Of each void invoice's corrected copies, the issued one comes first, and then the latest draft. */
export async function findCopies({ db }: Call, voidIds: string[]) {
  if (voidIds.length === 0) return [];
  const copies = await db
    .select()
    .from(invoices)
    .where(inArray(invoices.replacesId, voidIds))
    .orderBy(eq(invoices.status, 'draft'), desc(invoices.listedAt));
  return copies.map((copy) => ({ id: copy.id, number: numberOf(copy), of: copy.replacesId }));
}

async function completeInvoices(call: IssuerCall, rows: StoredInvoice[]) {
  const copies = await findCopies(call, idsOf(rows.filter(({ status }) => status === 'void')));
  const linesOf = await findLines(call, rows);
  const historyOf = byInvoice(
    await call.db
      .select()
      .from(invoiceEvents)
      .where(inArray(invoiceEvents.invoiceId, idsOf(rows)))
      .orderBy(invoiceEvents.id),
  );
  return rows.map((row) => {
    const replacedBy = copies.find((copy) => copy.of === row.id) ?? null;
    const parts = { lines: linesOf(row), history: historyOf(row), replacedBy };
    return wholeInvoice(row, parts, call.issuer);
  });
}

export async function completeInvoice(call: IssuerCall, row: StoredInvoice): Promise<Invoice> {
  return onlyRow(await completeInvoices(call, [row]));
}

export async function findInvoice(call: Call, invoiceId: string): Promise<Invoice> {
  const opened = await openInvoice(call, invoiceId);
  return completeInvoice(opened, opened.row);
}

async function pageOfRows(call: IssuerCall, which: SQL | undefined, filter: InvoiceFilter) {
  const { status, lineId, cursor, limit } = filter;
  await readInIndexOrder(call.db);
  const rows = await call.db
    .select()
    .from(invoices)
    .where(
      and(
        which,
        inStatus(call, status),
        lineId ? hasLine(call, lineId) : undefined,
        listOrder.after(cursor),
      ),
    )
    .orderBy(...listOrder.order)
    .limit(limit + 1);
  return listOrder.page(rows, limit);
}

export async function listInvoices(
  call: IssuerCall,
  which: SQL | undefined,
  filter: InvoiceFilter,
) {
  const { items, nextCursor } = await pageOfRows(call, which, filter);
  const drafts = items.filter(({ status }) => status === 'draft');
  const linesOf = await findQuantities(call, drafts);
  return { items: items.map((row) => invoiceHead(row, linesOf(row), call.issuer)), nextCursor };
}

/** How many of the invoices list no more flights together than one may alone. */
async function countThatFit(call: Call, rows: StoredInvoice[]): Promise<number> {
  const linesOf = await findQuantities(call, rows);
  let flights = 0;
  return rows.filter((row, index) => {
    for (const { listed } of linesOf(row)) flights += listed;
    return index === 0 || flights <= MAX_INVOICE_FLIGHTS;
  }).length;
}

/** Whole invoices. A page may end before its limit, so that it holds nobody up. */
export async function pageOfInvoices(
  call: IssuerCall,
  which: SQL | undefined,
  filter: InvoiceFilter,
) {
  const limit = Math.min(filter.limit, WHOLE_INVOICES_A_PAGE);
  const found = await pageOfRows(call, which, { ...filter, limit });
  const { items, nextCursor } = listOrder.page(found.items, await countThatFit(call, found.items));
  return { items: await completeInvoices(call, items), nextCursor: nextCursor ?? found.nextCursor };
}
