import type { AnnexFlight, Invoice } from '../api/invoices';
import { countOf } from '../fields';
import { flightsOn, isStray, lacksFee, nameFlight, spansMonths } from './flight-lines';
import { isBusinessAbroad, recipientsCountry } from './vat';

interface DraftWarning {
  topic: 'noFee' | 'stray' | 'months' | 'country' | 'reverseCharge';
  title: string;
  message: string;
}

function aboutFlights(
  { lines }: Invoice,
  isMeant: (flight: AnnexFlight) => boolean,
  { topic, cause, remedy }: Pick<DraftWarning, 'topic'> & Record<'cause' | 'remedy', string>,
) {
  const flights = flightsOn(lines).filter(isMeant);
  const [first] = flights;
  if (!first) return false;
  const others = flights.length > 1 ? `, and ${flights.length - 1} more` : '';
  return {
    topic,
    title: `${countOf(flights.length, 'flight')} ${cause}`,
    message: `At the full price: ${nameFlight(first)}${others}. ${remedy}`,
  };
}

/** What the recipient or an accountant would query. */
export function draftWarnings(draft: Invoice): DraftWarning[] {
  const { issuer, vatTreatment, recipientOperatorId, recipientVatId } = draft;
  const warnings: (DraftWarning | false)[] = [
    aboutFlights(draft, lacksFee, {
      topic: 'noFee',
      cause: 'with no pilot fee',
      remedy: 'Say what you are paid before you issue.',
    }),
    aboutFlights(draft, isStray, {
      topic: 'stray',
      cause: recipientOperatorId ? 'not logged for this operator' : 'flown for an operator',
      remedy: 'If that is a mistake, tap Edit.',
    }),
    spansMonths(draft.lines) && {
      topic: 'months',
      title: 'Flights from more than one month',
      message: 'An invoice may cover one tax period only.',
    },
    recipientsCountry(issuer, draft) === null && {
      topic: 'country',
      title: 'The country is not recognised',
      message: 'An e-invoice needs it. Write its name in English, or its two-letter code.',
    },
    vatTreatment === 'reverseCharge' &&
      recipientVatId !== null &&
      !isBusinessAbroad(issuer, draft) && {
        topic: 'reverseCharge',
        title: 'Reverse charge within one country',
        message: 'Its clause is for a business in another EU country.',
      },
  ];
  return warnings.filter((warning) => warning !== false);
}
