import { ApiError } from '@tandem/core/api/errors';
import type { DraftFee, FlightFees, Invoice } from '@tandem/core/api/invoices';
import { flightsOn, lacksFee } from '@tandem/core/invoices';
import { wholeList } from '../../../adapters/database/rows';
import { priceFlights } from '../flights/pricing';
import { giveFee } from '../flights/writes';
import type { IssuerCall } from '../issuers';
import { completeInvoice, type OpenInvoice } from '../queries';
import { assertDraft, updateDraft } from './drafts';

export async function setFlightFees(call: IssuerCall, fees: FlightFees) {
  await giveFee(call, fees);
  return wholeList(await priceFlights(call, fees.flightIds, fees.recipientOperatorId));
}

function flightsMeant({ lines }: Invoice, lineId: string | undefined) {
  if (!lineId) return flightsOn(lines).filter(lacksFee);
  const line = lines.find(({ id }) => id === lineId);
  // Every save gives the lines new ids.
  if (!line) throw new ApiError('conflict');
  return line.flights;
}

/** All or nothing: a refusal undoes the fees with the rest of the transaction. */
export async function setDraftFee(call: OpenInvoice, { pilotFee, lineId }: DraftFee) {
  assertDraft(call);
  const { recipientOperatorId } = call.row;
  const flightIds = flightsMeant(await completeInvoice(call, call.row), lineId).map(({ id }) => id);
  if (recipientOperatorId) await giveFee(call, { recipientOperatorId, flightIds, pilotFee });
  return updateDraft(call, {});
}
