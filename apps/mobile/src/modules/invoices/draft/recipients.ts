import type { Contact } from '@tandem/core/api/contacts';
import type {
  InvoiceOverview,
  Pricing,
  Recipient,
  UnbilledFlight,
} from '@tandem/core/api/invoices';
import { addMonths, monthOf } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import type { Option } from '@/theme/controls/Chips';

export interface RecipientChoice extends Option {
  recipient: Partial<Recipient & Pricing>;
  /** A passenger's own flights. */
  flights?: UnbilledFlight[];
}

export const SOMEONE_NEW: RecipientChoice = { value: '', label: 'Someone new', recipient: {} };

/** What the operator keeps about itself comes first; its last invoice fills the gaps. */
export function operatorChoice(contact: Contact, overview: InvoiceOverview): RecipientChoice {
  const last = overview.recipients.find((past) => past.recipientOperatorId === contact.id);
  return {
    value: contact.id,
    label: contact.name,
    recipient: {
      ...last,
      recipientOperatorId: contact.id,
      recipientName: contact.name,
      recipientAddress: contact.address ?? last?.recipientAddress,
      recipientVatId: contact.vatId ?? last?.recipientVatId,
    },
  };
}

function passengerChoices(awaiting: readonly UnbilledFlight[]): RecipientChoice[] {
  const byName = new Map<string, UnbilledFlight[]>();
  for (const flight of awaiting) {
    const { passengerName: name } = flight;
    if (name) byName.set(name, [...(byName.get(name) ?? []), flight]);
  }
  return [...byName].map(([name, flights]) => ({
    value: `passenger ${name}`,
    label: `${name} (${countOf(flights.length, 'flight')})`,
    recipient: { recipientName: name },
    flights,
  }));
}

const MAX_PASSENGERS_OFFERED = 30;

/** Operators, then passengers who have yet to be billed, then earlier recipients. */
export function recipientChoices(
  contacts: readonly Contact[],
  awaiting: readonly UnbilledFlight[],
  overview: InvoiceOverview,
): RecipientChoice[] {
  const isOwed = ({ id }: Contact) => overview.unbilled.some((due) => due.operatorId === id);
  const earlier = overview.recipients.filter((past) => !past.recipientOperatorId);
  return [
    SOMEONE_NEW,
    ...contacts
      .filter((contact) => !contact.archived || isOwed(contact))
      .map((contact) => operatorChoice(contact, overview)),
    ...passengerChoices(awaiting).slice(0, MAX_PASSENGERS_OFFERED),
    ...earlier.map((recipient) => ({
      value: `earlier ${recipient.recipientName}`,
      label: recipient.recipientName,
      recipient,
    })),
  ];
}

/** Last month leads, since month end often comes a few days late. Then the latest come first. */
export function inBillingOrder({ unbilled, today }: InvoiceOverview) {
  const lastMonth = monthOf(addMonths(today, -1));
  return [
    ...unbilled.filter(({ month }) => month === lastMonth),
    ...unbilled.filter(({ month }) => month !== lastMonth),
  ];
}

export function monthToBill(overview: InvoiceOverview, operatorId: string | null) {
  const first = inBillingOrder(overview).find((due) => due.operatorId === operatorId);
  return first?.month ?? monthOf(overview.today);
}
