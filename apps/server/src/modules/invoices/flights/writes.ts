import { and, eq, isNull, sql } from 'drizzle-orm';
import type { FlightFees, InvoiceLine } from '@tandem/core/api/invoices';
import { flights } from '../../flights';
import { among, issuersFlights, withIssuersRights } from './terms';
import type { IssuerCall } from '../issuers';

/** Holds off edits and other invoices. One order for everyone keeps two invoices from deadlock. */
export async function lockFlights(call: IssuerCall, ids: string[]): Promise<void> {
  await withIssuersRights(call, async () =>
    call.db
      .select({ id: flights.id })
      .from(flights)
      .where(and(issuersFlights(call), among(ids)))
      .orderBy(flights.id)
      .for('update'),
  );
}

/** Points each flight at its line, or frees it. The flights must be locked. */
export async function markFlights(call: IssuerCall, lines: InvoiceLine[], as: 'billed' | 'free') {
  const flightIds = lines.flatMap((line) => line.flights.map(({ id }) => id));
  const lineIds = lines.flatMap((line) => line.flights.map(() => line.id));
  const column = call.operatorId ? 'operatorInvoiceLineId' : 'invoiceLineId';
  const marks = sql`unnest(${sql.param(flightIds)}::uuid[], ${sql.param(lineIds)}::uuid[]) as marks(flight_id, line_id)`;
  await withIssuersRights(call, async () =>
    call.db
      .update(flights)
      .set({
        [column]: as === 'billed' ? sql`marks.line_id` : null,
        updatedAt: call.now.toISOString(),
      })
      .from(marks)
      .where(eq(flights.id, sql`marks.flight_id`)),
  );
}

/** Leaves alone a flight for someone else, and one that the pilot has billed. */
export async function giveFee(call: IssuerCall, fees: FlightFees): Promise<void> {
  const { flightIds, recipientOperatorId, pilotFee } = fees;
  await lockFlights(call, flightIds);
  await call.db
    .update(flights)
    .set({ pilotFee: pilotFee ?? flights.price, updatedAt: call.now.toISOString() })
    .where(
      and(
        issuersFlights(call),
        among(flightIds),
        eq(flights.operatorId, recipientOperatorId),
        isNull(flights.invoiceLineId),
      ),
    );
}
