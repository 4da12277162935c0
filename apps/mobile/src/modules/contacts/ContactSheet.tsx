import { type Contact, contactFields } from '@tandem/core/api/contacts';
import { changedFields } from '@tandem/core/sync';
import { useState } from 'react';
import { newId } from '@/adapters/ids';
import { queueWrite } from '@/modules/sync';
import { Button } from '@/theme/Button';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { AddressFields, BLANK_ADDRESS } from '@/theme/fields/AddressFields';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/fields/use-schema-form';
import { FormSheet } from '@/theme/FormSheet';
import { SectionLabel } from '@/theme/SectionLabel';
import { Text } from '@/theme/Text';

/** Adds an operator that does not use the app, or edits the given one. Both work offline. */
export function ContactSheet({ contact, onClose, onSaved }: AddingProps & { contact?: Contact }) {
  const [subjectId] = useState(() => contact?.id ?? newId());
  const form = useSchemaForm({
    schema: contactFields,
    defaultValues: {
      name: contact?.name ?? '',
      usualFee: contact?.usualFee ?? '',
      address: contact?.address ?? BLANK_ADDRESS,
      vatId: contact?.vatId ?? '',
    },
    async onSubmit(fields) {
      await queueWrite(
        contact
          ? { kind: 'editContact', subjectId, fields: changedFields(contact, fields) }
          : { kind: 'addContact', subjectId, fields },
      );
      onSaved?.(subjectId);
      onClose();
    },
  });
  const { control } = form;

  const setArchived = (archived: boolean) =>
    queueWrite({ kind: 'editContact', subjectId, fields: { archived } }).then(onClose);

  return (
    <FormSheet
      title={contact ? 'Edit operator' : 'New operator'}
      form={form}
      saveLabel="Save operator"
      onClose={onClose}
      otherAction={
        contact && (
          <Button
            variant="secondary"
            label={contact.archived ? 'Restore' : 'Archive'}
            onPress={() => setArchived(!contact.archived)}
          />
        )
      }
    >
      <Text variant="detail">One that does not use this app. Only you see it.</Text>
      <TextField control={control} name="name" kind="name" label="Name" autoFocus={!contact} />
      <TextField
        control={control}
        name="usualFee"
        kind="decimal"
        label="Usual fee, €"
        hint="What it pays you for a flight."
      />
      <SectionLabel aside="Optional">For invoices</SectionLabel>
      <AddressFields control={control} name="address" />
      <TextField control={control} name="vatId" kind="code" label="VAT ID" />
    </FormSheet>
  );
}
