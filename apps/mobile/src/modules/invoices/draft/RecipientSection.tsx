import { addressLines } from '@tandem/core/addresses';
import type { InvoiceOverview, UnbilledFlight } from '@tandem/core/api/invoices';
import { monthOf } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useContacts } from '@/modules/contacts';
import { Icon } from '@/theme/content/Icon';
import { ItemCard } from '@/theme/content/ItemCard';
import { Chips } from '@/theme/controls/Chips';
import { confirm } from '@/theme/feedback/confirm';
import { AddressFields } from '@/theme/fields/AddressFields';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Select } from '@/theme/fields/Select';
import { TextField } from '@/theme/fields/TextField';
import type { IssuerId } from '../issuer';
import { type DraftControl, recipientValues } from './draft-values';
import { type RecipientChoice, recipientChoices, recipientKey } from './recipients';

const MAX_PASSENGER_CHIPS = 6;

const DETAILS = [
  'recipientName',
  'recipientAddress',
  'recipientVatId',
  'recipientTaxNumber',
  'recipientEmail',
] as const;

interface Props {
  control: DraftControl;
  issuerId: IssuerId;
  overview: InvoiceOverview;
  /** The month whose waiting passengers are one tap away. */
  month: string;
  awaiting: UnbilledFlight[];
  onChoose: (choice: RecipientChoice) => void;
}

function RecipientFields({ control, isOperator }: { control: DraftControl; isOperator: boolean }) {
  const optional = { control, placeholder: 'Optional' };
  return (
    <>
      <TextField
        control={control}
        name="recipientName"
        kind="name"
        label="Recipient's name"
        hint={isOperator ? undefined : 'A private person needs only a name.'}
      />
      <AddressFields control={control} name="recipientAddress" />
      <TextField {...optional} kind="code" name="recipientVatId" label="Their VAT ID" />
      <TextField {...optional} kind="code" name="recipientTaxNumber" label="Their tax number" />
      <TextField {...optional} name="recipientEmail" kind="email" label="Their e-mail" />
    </>
  );
}

/** A known recipient is one card. The fields open for a new one, or to correct it. */
export function RecipientSection({ control, issuerId, overview, onChoose, ...props }: Props) {
  const details = useWatch({ control, name: DETAILS });
  const [recipientName, address, vatId, taxNumber, email] = details;
  const recipientOperatorId = useWatch({ control, name: 'recipientOperatorId' });
  const { errors } = useFormState({ control });
  const contacts = useContacts();
  const [isOpen, setIsOpen] = useState(!address.street);
  const [untyped, setUntyped] = useState(() => JSON.stringify(details));
  if (!isOpen && DETAILS.some((name) => errors[name])) setIsOpen(true);

  const choices = recipientChoices(issuerId ? [] : contacts, props.awaiting, overview);
  const isTyped = isOpen && JSON.stringify(details) !== untyped;
  const key = recipientKey({ recipientOperatorId, recipientName: isTyped ? '' : recipientName });
  const isListed = choices.some(({ value }) => value === key);
  const waiting = choices.filter(({ flights }) =>
    flights?.some(({ localDate }) => monthOf(localDate) === props.month),
  );

  async function choose(value: string) {
    const choice = choices.find((candidate) => candidate.value === value);
    if (!choice) return;
    const question = {
      title: 'Replace what you typed?',
      message: `The details of ${recipientName || 'this recipient'} have not been saved.`,
      action: 'Replace',
      cancel: 'Keep them',
    };
    if (isTyped && !(await confirm(question))) return;
    const values = recipientValues(choice.recipient);
    setUntyped(JSON.stringify(DETAILS.map((name) => values[name])));
    setIsOpen(!choice.recipient.recipientAddress && !choice.flights);
    onChoose(choice);
  }

  return (
    <>
      {choices.length > 1 && (
        <FieldShell label="Bill to">
          <Select
            label="Bill to"
            options={isListed ? choices : [{ value: key, label: recipientName }, ...choices]}
            value={key}
            onChange={(value) => void choose(value)}
          />
        </FieldShell>
      )}
      {!recipientName && waiting.length > 0 && (
        <Chips
          label="Passengers to bill"
          options={waiting.slice(0, MAX_PASSENGER_CHIPS)}
          value={null}
          onChange={(value) => void choose(value)}
        />
      )}
      {isOpen ? (
        <RecipientFields control={control} isOperator={recipientOperatorId !== ''} />
      ) : (
        <ItemCard
          title={recipientName}
          detail={
            joined(addressLines(address).join(', '), vatId || taxNumber, email) || 'No address'
          }
          trailing={<Icon icon={PencilSimpleIcon} colour="muted" />}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
}
