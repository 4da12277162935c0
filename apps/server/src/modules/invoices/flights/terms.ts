import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnnexFlight } from '@tandem/core/api/invoices';
import { withSystemRights } from '../../../adapters/database/rights';
import { flights } from '../../flights';
import type { IssuerCall } from '../issuers';
import { invoiceLines, invoices } from '../tables';

/** An operator may not itself read its pilots' sites and invoices, nor write their flights. */
export function withIssuersRights<Result>(call: IssuerCall, work: () => Promise<Result>) {
  return call.operatorId ? withSystemRights(call.db, work) : work();
}

export const issuersFlights = ({ operatorId, issuerId }: IssuerCall) =>
  eq(operatorId ? flights.operatorId : flights.pilotId, issuerId);

export const among = (ids: string[]) => sql`${flights.id} = any(${sql.param(ids)}::uuid[])`;

// Literals and not parameters, so that the planner can match the indexes of flights to bill.
const awaitingInvoice = sql`${flights.paymentMethod} = 'invoice'`;

export interface Terms {
  billable: SQL<boolean>;
  suggested: SQL<boolean>;
  /** Null on an imported flight that has no price. Such a flight is on no invoice. */
  unitPrice: SQL<string>;
  whyFullPrice: SQL<AnnexFlight['whyFullPrice']>;
  flownForOther: SQL<boolean>;
  cashCollected: SQL<string | null>;
}

function operatorsTerms(): Terms {
  const soldToOperator = sql`exists (select from ${invoiceLines}
    join ${invoices} on ${invoices.id} = ${invoiceLines.invoiceId}
    where ${invoiceLines.id} = ${flights.invoiceLineId}
      and ${invoices.recipientOperatorId} = ${flights.operatorId})`;
  return {
    billable: sql`(${flights.operatorInvoiceLineId} is null and ${flights.importId} is null
      and (${flights.invoiceLineId} is null or ${soldToOperator}))`,
    suggested: sql`(${awaitingInvoice})`,
    unitPrice: sql`${flights.price}`,
    whyFullPrice: sql`null`,
    flownForOther: sql`false`,
    cashCollected: sql`null`,
  };
}

function pilotsTerms(recipientOperatorId: string | null | SQLWrapper): Terms {
  const recipient = sql`${recipientOperatorId}::uuid`;
  const toItsOperator = sql`((${flights.operatorId} = ${recipient}) is true)`;
  return {
    billable: sql`(${flights.invoiceLineId} is null and not ${flights.billedElsewhere}
      and ${flights.kind} = 'tandem'
      and (${flights.operatorInvoiceLineId} is null or ${toItsOperator}))`,
    suggested: sql`((${flights.operatorId} is not null or ${awaitingInvoice})
      and ${flights.operatorId} is not distinct from ${recipient})`,
    unitPrice: sql`coalesce(case when ${toItsOperator} then ${flights.pilotFee} end, ${flights.price})`,
    whyFullPrice: sql`case when ${recipient} is null then null
      when not ${toItsOperator} then 'notForRecipient'
      when ${flights.pilotFee} is null then 'noFee' end`,
    flownForOther: sql`(${flights.operatorId} is not null and not ${toItsOperator})`,
    cashCollected: sql`case when ${toItsOperator} and ${flights.paymentMethod} = 'cash' then ${flights.price} end`,
  };
}

/**
 * Nobody pays twice for a flight. It has two sales at most, in either order: the pilot's to the
 * operator it was flown for, and that operator's to its own customer.
 */
export function termsOfSale(call: IssuerCall, recipientOperatorId: string | null | SQLWrapper) {
  return call.operatorId ? operatorsTerms() : pilotsTerms(recipientOperatorId);
}
