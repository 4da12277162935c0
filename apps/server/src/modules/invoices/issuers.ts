import { eq, type SQL } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Issuer } from '@tandem/core/api/invoices';
import { localDate, type IsoDate } from '@tandem/core/dates';
import { mayMakeEntry } from '@tandem/core/plan';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertAdmin, assertMayRunOperator, operators } from '../operators';
import { invoices } from './tables';

/** A call made as one issuer: the caller, or an operator that the caller is an admin of. */
export interface IssuerCall extends Call {
  operatorId: string | null;
  issuerId: string;
  issuer: Issuer;
  /** In the issuer's timezone. */
  today: IsoDate;
  /** Matches the issuer's invoices. */
  issuersOwn: SQL;
}

async function findOperator(call: Call, operatorId: string) {
  assertAdmin(call, operatorId);
  return onlyRow(await call.db.select().from(operators).where(eq(operators.id, operatorId)));
}

export async function asIssuer(call: Call, operatorId: string | null): Promise<IssuerCall> {
  const source = operatorId ? await findOperator(call, operatorId) : call.caller.profile;
  const name = ('businessName' in source && source.businessName) || source.name;
  const { id, address, iban, vatId, taxNumber, chargesVat, invoiceFooter } = source;
  return {
    ...call,
    operatorId,
    issuerId: id,
    issuer: { name, address, iban, vatId, taxNumber, chargesVat, invoiceFooter },
    today: localDate(call.now, source.timezone),
    issuersOwn: eq(operatorId ? invoices.operatorId : invoices.pilotId, id),
  };
}

export function asNamedIssuer(call: Call, issuerId = call.caller.id): Promise<IssuerCall> {
  return asIssuer(call, issuerId === call.caller.id ? null : issuerId);
}

export async function assertMayWrite(call: IssuerCall): Promise<void> {
  if (call.operatorId) return assertMayRunOperator(call, call.operatorId);
  if (!mayMakeEntry(call.caller.profile, call.now)) throw new ApiError('planRequired');
}
