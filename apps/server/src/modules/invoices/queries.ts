import { and, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Invoice, InvoiceListQuery } from '@tandem/core/api/invoices';
import { instant } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { asIssuer, type IssuerCall } from './issuers';
import { invoiceHead, wholeInvoice } from './reply';
import { invoiceEvents, invoiceLines, invoices, type StoredInvoice } from './tables';

const listOrder = keyset<StoredInvoice>({
  columns: [invoices.listedAt, invoices.id],
  positionOf: (invoice) => [invoice.listedAt, invoice.id],
  position: z.tuple([instant, id]),
});

/** Core's `daysOverdue`, for the database. */
export const overdue = ({ today }: IssuerCall) =>
  and(eq(invoices.status, 'issued'), lt(invoices.dueDate, today));

const hasLine = ({ db }: Call, lineId: string) =>
  inArray(
    invoices.id,
    db.select({ id: invoiceLines.invoiceId }).from(invoiceLines).where(eq(invoiceLines.id, lineId)),
  );

export interface OpenInvoice extends IssuerCall {
  row: StoredInvoice;
}

/** Finds an invoice and acts as its issuer. `lock` makes other writers of it wait. */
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

async function findLines({ db }: Call, rows: StoredInvoice[]) {
  return byInvoice(
    await db
      .select()
      .from(invoiceLines)
      .where(inArray(invoiceLines.invoiceId, idsOf(rows)))
      .orderBy(invoiceLines.position),
  );
}

export async function completeInvoices(call: IssuerCall, rows: StoredInvoice[]) {
  const linesOf = await findLines(call, rows);
  const historyOf = byInvoice(
    await call.db
      .select()
      .from(invoiceEvents)
      .where(inArray(invoiceEvents.invoiceId, idsOf(rows)))
      .orderBy(invoiceEvents.id),
  );
  return rows.map((row) =>
    wholeInvoice(row, { lines: linesOf(row), history: historyOf(row) }, call.issuer),
  );
}

export async function completeInvoice(call: IssuerCall, row: StoredInvoice): Promise<Invoice> {
  return onlyRow(await completeInvoices(call, [row]));
}

export async function findInvoice(call: Call, invoiceId: string): Promise<Invoice> {
  const opened = await openInvoice(call, invoiceId);
  return completeInvoice(opened, opened.row);
}

export async function pageOfInvoices(
  call: IssuerCall,
  { status, lineId, cursor, limit }: InvoiceListQuery,
) {
  const inStatus = status === 'overdue' ? overdue(call) : status && eq(invoices.status, status);
  const rows = await call.db
    .select()
    .from(invoices)
    .where(
      and(
        call.issuersOwn,
        inStatus,
        lineId ? hasLine(call, lineId) : undefined,
        listOrder.after(cursor),
      ),
    )
    .orderBy(...listOrder.order)
    .limit(limit + 1);
  return listOrder.page(rows, limit);
}

export async function listInvoices(call: IssuerCall, query: InvoiceListQuery) {
  await readInIndexOrder(call.db);
  const { items, nextCursor } = await pageOfInvoices(call, query);
  const drafts = items.filter(({ status }) => status === 'draft');
  const linesOf = await findLines(call, drafts);
  return { items: items.map((row) => invoiceHead(row, linesOf(row), call.issuer)), nextCursor };
}
