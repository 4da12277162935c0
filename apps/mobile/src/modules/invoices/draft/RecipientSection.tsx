import { type InvoiceOverview, invoicesApi } from '@tandem/core/api/invoices';
import { monthRange } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '@/data/queries';
import { useContacts } from '@/modules/contacts';
import { AddressFields } from '@/theme/fields/AddressFields';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Select } from '@/theme/fields/Select';
import { TextField } from '@/theme/fields/TextField';
import { Icon } from '@/theme/content/Icon';
import { ItemCard } from '@/theme/content/ItemCard';
import type { DraftControl } from './draft-values';
import type { IssuerId } from '../issuer';
import { type RecipientChoice, recipientChoices } from './recipients';
import { addressLine } from '../wording';

interface Props {
  control: DraftControl;
  issuerId: IssuerId;
  overview: InvoiceOverview;
  onChoose: (choice: RecipientChoice) => void;
}

/** Passengers' flights that are ready to bill. Without a first day, the whole log would be read. */
function useAwaitingInvoice(issuerId: IssuerId, { unbilled }: InvoiceOverview) {
  const earliest = unbilled.filter(({ operatorId }) => operatorId === null).at(-1);
  const from = earliest && monthRange(earliest.month).from;
  const { data } = useApi(
    invoicesApi.unbilledFlights,
    { query: { issuerId, from, only: 'suggested' } },
    { enabled: from !== undefined },
  );
  return data?.items ?? [];
}

/** A known recipient is one card. The fields open for a new one, or to correct it. */
export function RecipientSection({ control, issuerId, overview, onChoose }: Props) {
  const [name, address, vatId, operatorId] = useWatch({
    control,
    name: ['recipientName', 'recipientAddress', 'recipientVatId', 'recipientOperatorId'],
  });
  const contacts = useContacts();
  const awaiting = useAwaitingInvoice(issuerId, overview);
  const choices = recipientChoices(issuerId ? [] : contacts, awaiting, overview);
  const [chosen, setChosen] = useState(operatorId || (name && `earlier ${name}`));
  const [isOpen, setIsOpen] = useState(!address.street);

  function choose(value: string) {
    const choice = choices.find((candidate) => candidate.value === value);
    if (!choice) return;
    setChosen(value);
    setIsOpen(!choice.recipient.recipientAddress);
    onChoose(choice);
  }

  return (
    <>
      {choices.length > 1 && (
        <FieldShell label="Bill to">
          <Select
            label="Bill to"
            placeholder={name}
            options={choices}
            value={chosen}
            onChange={choose}
          />
        </FieldShell>
      )}
      {isOpen ? (
        <>
          <TextField control={control} name="recipientName" kind="name" label="Recipient's name" />
          <AddressFields control={control} name="recipientAddress" />
          <TextField
            control={control}
            name="recipientVatId"
            kind="code"
            label="Recipient's VAT ID"
            placeholder="Optional"
            hint={operatorId ? undefined : 'A private person needs only a name.'}
          />
        </>
      ) : (
        <ItemCard
          title={name}
          detail={joined(addressLine(address), vatId)}
          trailing={<Icon icon={PencilSimpleIcon} colour="muted" />}
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
}
