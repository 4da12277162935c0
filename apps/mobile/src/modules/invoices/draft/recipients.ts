import type { Contact } from '@tandem/core/api/contacts';
import type { InvoiceOverview, KnownRecipient, UnbilledFlight } from '@tandem/core/api/invoices';
import { addMonths, monthOf } from '@tandem/core/dates';
import { countOf, foldForSearch } from '@tandem/core/fields';
import { groupedBy } from '@tandem/core/invoices';
import type { Option } from '@/theme/controls/Chips';
import { detailsOf } from './draft-values';

export interface RecipientChoice extends Option {
  recipient: Partial<KnownRecipient>;
  /** Set on a passenger whose flights are waiting. */
  flights?: UnbilledFlight[];
}

export const SOMEONE_NEW: RecipientChoice = { value: '', label: 'Someone new', recipient: {} };

const MAX_PASSENGERS_OFFERED = 30;

export const nameKey = (name: string) => foldForSearch(name).trim().replace(/\s+/g, ' ');

/** An operator goes by its id, and anyone else by name. */
export function recipientKey(recipient: Partial<KnownRecipient>) {
  return recipient.recipientOperatorId || nameKey(recipient.recipientName ?? '');
}

export function findKnown({ recipients }: InvoiceOverview, recipient: Partial<KnownRecipient>) {
  const key = recipientKey(recipient);
  return recipients.find((known) => recipientKey(known) === key);
}

function choiceOf(recipient: Partial<KnownRecipient>, flights?: UnbilledFlight[]): RecipientChoice {
  const waiting = flights ? ` (${countOf(flights.length, 'flight')})` : '';
  const label = `${recipient.recipientName}${waiting}`;
  return { value: recipientKey(recipient), label, recipient, flights };
}

export function operatorChoice(contact: Contact, overview: InvoiceOverview): RecipientChoice {
  const known = findKnown(overview, { recipientOperatorId: contact.id });
  return choiceOf({ ...known, ...detailsOf(contact, known) });
}

function passengerChoices(awaiting: readonly UnbilledFlight[], overview: InvoiceOverview) {
  const named = awaiting.filter(({ passengerName }) => passengerName);
  return groupedBy(named, ({ passengerName }) => nameKey(passengerName))
    .reverse()
    .slice(0, MAX_PASSENGERS_OFFERED)
    .map((flights) => {
      const passenger = { recipientName: flights[0].passengerName };
      return choiceOf(findKnown(overview, passenger) ?? passenger, flights);
    });
}

/** Operators and regular customers, then passengers who have yet to be billed, then the rest. */
export function recipientChoices(
  contacts: readonly Contact[],
  awaiting: readonly UnbilledFlight[],
  overview: InvoiceOverview,
): RecipientChoice[] {
  const isOwed = ({ id }: Contact) => overview.unbilled.some((due) => due.operatorId === id);
  const passengers = passengerChoices(awaiting, overview);
  const earlier = overview.recipients
    .filter(({ recipientOperatorId }) => !recipientOperatorId)
    .map((recipient) => choiceOf(recipient))
    .filter(({ value }) => !passengers.some((passenger) => passenger.value === value));
  const isCustomer = ({ recipient }: RecipientChoice) =>
    Boolean(recipient.isRegular || recipient.recipientAddress);
  return [
    SOMEONE_NEW,
    ...contacts
      .filter((contact) => !contact.archived || isOwed(contact))
      .map((contact) => operatorChoice(contact, overview)),
    ...earlier.filter(isCustomer),
    ...passengers,
    ...earlier.filter((choice) => !isCustomer(choice)),
  ].filter((choice, index, all) => all.findIndex(({ value }) => value === choice.value) === index);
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
