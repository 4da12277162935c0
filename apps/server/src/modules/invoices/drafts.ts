import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { DraftFields, Invoice } from '@tandem/core/api/invoices';
import {
  exceedsBankLimit,
  groupFlights,
  invoiceTotals,
  type LineContent,
} from '@tandem/core/invoices';
import { updateById } from '../../adapters/database/rows';
import { findContacts } from '../contacts';
import { priceFlights } from './billing';
import { assertMayWrite, type IssuerCall } from './issuers';
import { completeInvoice, type OpenInvoice } from './queries';
import { numberOf } from './reply';
import { invoiceLines, invoices } from './tables';

function unknown(field: string, message: string): ApiError {
  return new ApiError('notFound', { message, fields: { [field]: message } });
}

async function assertRecipient(call: IssuerCall, recipientOperatorId: string): Promise<void> {
  const known = call.operatorId ? [] : await findContacts(call);
  if (!known.some(({ id }) => id === recipientOperatorId)) {
    throw unknown('recipientOperatorId', 'That is not one of your operators');
  }
}

async function replacedNumber({ db, issuersOwn }: IssuerCall, replacesId: string) {
  const [replaced] = await db
    .select()
    .from(invoices)
    .where(and(issuersOwn, eq(invoices.id, replacesId), eq(invoices.status, 'void')));
  if (!replaced) throw unknown('replacesId', 'Only a void invoice of yours can be replaced');
  return numberOf(replaced);
}

async function linesOf(call: IssuerCall, fields: DraftFields): Promise<LineContent[]> {
  const flights = await priceFlights(call, fields.flightIds, fields.recipientOperatorId ?? null);
  if (flights.length < new Set(fields.flightIds).size) {
    throw unknown('flightIds', 'One of these flights no longer exists. Choose the flights again');
  }
  const freeLines = fields.lines.map((line) => ({ ...line, siteName: null, flights: [] }));
  const lines = [...groupFlights(flights), ...freeLines];
  if (exceedsBankLimit(invoiceTotals(lines, fields).grossTotal)) {
    throw invalidField('lines', 'The total is more than a bank transfer can carry');
  }
  return lines;
}

/** Checks what the fields refer to, because a foreign key would accept another account's row. */
async function contentOf(call: IssuerCall, fields: DraftFields) {
  await assertMayWrite(call);
  const { recipientOperatorId = null, replacesId = null } = fields;
  if (recipientOperatorId) await assertRecipient(call, recipientOperatorId);
  const columns = {
    listedAt: call.now.toISOString(),
    recipientName: fields.recipientName,
    recipientAddress: fields.recipientAddress ?? null,
    recipientVatId: fields.recipientVatId ?? null,
    recipientOperatorId,
    vatRate: fields.vatRate,
    pricesIncludeVat: fields.pricesIncludeVat,
    serviceFrom: fields.serviceFrom ?? null,
    serviceTo: fields.serviceTo ?? null,
    dueDate: fields.dueDate ?? null,
    note: fields.note,
    replacesId,
    replacesNumber: replacesId && (await replacedNumber(call, replacesId)),
  };
  return { columns, lines: await linesOf(call, fields) };
}

async function addLines({ db }: IssuerCall, invoiceId: string, lines: LineContent[]) {
  if (lines.length === 0) return;
  await db
    .insert(invoiceLines)
    .values(lines.map((line, position) => ({ ...line, id: randomUUID(), invoiceId, position })));
}

/** Sent again, as after a lost reply, it replaces the draft: the form may have changed since. */
export async function createDraft(call: IssuerCall, id: string, fields: DraftFields) {
  const { db, caller, operatorId, issuersOwn } = call;
  const { columns, lines } = await contentOf(call, fields);
  const [created] = await db
    .insert(invoices)
    .values({ ...columns, id, operatorId, pilotId: operatorId ? null : caller.id })
    .onConflictDoNothing({ target: invoices.id })
    .returning();
  if (created) {
    await addLines(call, id, lines);
    return completeInvoice(call, created);
  }
  const [earlier] = await db
    .select()
    .from(invoices)
    .where(and(issuersOwn, eq(invoices.id, id)))
    .for('update');
  if (!earlier) throw new ApiError('idTaken');
  return replaceDraft({ ...call, row: earlier }, fields);
}

function assertDraft({ row }: OpenInvoice): void {
  if (row.status !== 'draft') throw new ApiError('invoiceFrozen');
}

export async function replaceDraft(call: OpenInvoice, fields: DraftFields): Promise<Invoice> {
  assertDraft(call);
  const { db, row } = call;
  const { columns, lines } = await contentOf(call, fields);
  await db.delete(invoiceLines).where(eq(invoiceLines.invoiceId, row.id));
  await addLines(call, row.id, lines);
  return completeInvoice(call, await updateById(db, invoices, row.id, columns));
}

export async function deleteDraft(call: OpenInvoice): Promise<void> {
  assertDraft(call);
  await call.db.delete(invoices).where(eq(invoices.id, call.row.id));
}
