import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { DraftChanges, DraftFields, Invoice } from '@tandem/core/api/invoices';
import {
  contradictions,
  flightsOn,
  freeLinesOf,
  groupFlights,
  invoiceTotals,
  totalsProblem,
  vatTermsFor,
  type LineContent,
} from '@tandem/core/invoices';
import { updateById } from '../../../adapters/database/rows';
import { findContacts } from '../../contacts';
import { priceFlights } from '../flights/pricing';
import { assertMayWrite, type IssuerCall } from '../issuers';
import { completeInvoice, findCopies, type OpenInvoice } from '../queries';
import { numberOf } from '../reply';
import { invoiceLines, invoices } from '../tables';

function unknown(field: string, message: string): ApiError {
  return new ApiError('notFound', { message, fields: { [field]: message } });
}

async function assertRecipient(call: IssuerCall, recipientOperatorId: string): Promise<void> {
  const known = call.operatorId ? [] : await findContacts(call);
  if (!known.some(({ id }) => id === recipientOperatorId)) {
    throw unknown('recipientOperatorId', 'That is not one of your operators');
  }
}

/** A void invoice has one corrected copy, or its free lines would be billed twice. */
export async function assertNotReplaced(call: IssuerCall, voidId: string): Promise<void> {
  const [copy] = await findCopies(call, [voidId]);
  if (copy?.number) {
    const message = `That invoice has already been replaced by ${copy.number}`;
    throw new ApiError('invoiceState', { message });
  }
}

async function replacedNumber(call: IssuerCall, replacesId: string) {
  const [replaced] = await call.db
    .select()
    .from(invoices)
    .where(and(call.issuersOwn, eq(invoices.id, replacesId), eq(invoices.status, 'void')));
  if (!replaced) throw unknown('replacesId', 'Only a void invoice of yours can be replaced');
  await assertNotReplaced(call, replacesId);
  return numberOf(replaced);
}

async function linesOf(call: IssuerCall, fields: DraftFields): Promise<LineContent[]> {
  const flights = await priceFlights(call, fields.flightIds, fields.recipientOperatorId ?? null);
  if (flights.length < new Set(fields.flightIds).size) {
    throw unknown(
      'flightIds',
      'One of these flights no longer exists, or has no price. Choose the flights again',
    );
  }
  const freeLines = fields.lines.map((line) => ({ ...line, siteName: null, flights: [] }));
  const lines = [...groupFlights(flights), ...freeLines];
  const pricing = vatTermsFor(call.issuer, fields);
  const problem = totalsProblem({ ...pricing, ...invoiceTotals(lines, pricing) });
  if (problem) throw invalidField('lines', problem);
  return lines;
}

/** Checks what the fields refer to, because a foreign key would accept another account's row. */
async function contentOf(call: IssuerCall, fields: DraftFields) {
  await assertMayWrite(call);
  const [contradiction] = Object.entries(contradictions(fields));
  if (contradiction) throw invalidField(...contradiction);
  const { recipientOperatorId = null, replacesId = null } = fields;
  if (recipientOperatorId) await assertRecipient(call, recipientOperatorId);
  const columns = {
    listedAt: call.now.toISOString(),
    recipientName: fields.recipientName,
    recipientAddress: fields.recipientAddress ?? null,
    recipientVatId: fields.recipientVatId ?? null,
    recipientTaxNumber: fields.recipientTaxNumber ?? null,
    recipientEmail: fields.recipientEmail ?? null,
    recipientOperatorId,
    vatTreatment: fields.vatTreatment ?? null,
    exemptionGround: fields.vatTreatment === 'exempt' ? (fields.exemptionGround ?? null) : null,
    vatRate: fields.vatRate,
    pricesIncludeVat: fields.pricesIncludeVat,
    serviceFrom: fields.serviceFrom ?? null,
    serviceTo: fields.serviceTo ?? null,
    paymentDays: fields.paymentDays ?? null,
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

export function assertDraft({ row }: OpenInvoice): void {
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

/** Fields that are left out stay as they are. The flights are priced again either way. */
export async function updateDraft(call: OpenInvoice, changes: DraftChanges): Promise<Invoice> {
  const { lines } = await completeInvoice(call, call.row);
  const flightIds = flightsOn(lines).map(({ id }) => id);
  return replaceDraft(call, { ...call.row, flightIds, lines: freeLinesOf(lines), ...changes });
}

export async function deleteDraft(call: OpenInvoice): Promise<void> {
  assertDraft(call);
  await call.db.delete(invoices).where(eq(invoices.id, call.row.id));
}
