import { ApiError } from '@tandem/core/api/errors';
import type { Invoice } from '@tandem/core/api/invoices';
import { flightsAtFullPrice, flightsOn, freeLinesOf, nameFlight } from '@tandem/core/invoices';
import type { Amount } from '@tandem/core/money';
import { replaceDraft } from './drafts';
import { giveFee, lockFlights } from './flight-writes';
import { completeInvoice, type OpenInvoice } from './queries';

const idsOf = (flights: { id: string }[]) => flights.map(({ id }) => id);

/** All or nothing: a refusal undoes the fees with the rest of the transaction. */
export async function setMissingFee(call: OpenInvoice, pilotFee: Amount): Promise<Invoice> {
  const { lines } = await completeInvoice(call, call.row);
  const lacking = idsOf(flightsAtFullPrice(lines, 'noFee'));
  await lockFlights(call, lacking);
  await giveFee(call, lacking, pilotFee);

  const content = { ...call.row, flightIds: idsOf(flightsOn(lines)), lines: freeLinesOf(lines) };
  const repriced = await replaceDraft(call, content);
  const locked = flightsAtFullPrice(repriced.lines, 'noFee').find(({ id }) => lacking.includes(id));
  if (!locked) return repriced;
  const message = `The flight of ${nameFlight(locked)} is on an issued invoice, which locks its fee. Edit the draft and take it off`;
  throw new ApiError('flightBilled', { message });
}
