import { type Contact, contactFields } from '@tandem/core/api/contacts';
import { ArchiveButton, useQueuedForm } from '@/modules/sync';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { AddressFields, BLANK_ADDRESS } from '@/theme/fields/AddressFields';
import { TextField } from '@/theme/fields/TextField';
import { FormSheet } from '@/theme/layout/FormSheet';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';

/** Adds an operator that does not use the app, or edits the given one. Both work offline. */
export function ContactSheet({ contact, ...sheet }: AddingProps & { contact?: Contact }) {
  const form = useQueuedForm({
    ...sheet,
    id: contact?.id,
    schema: contactFields,
    defaultValues: {
      name: contact?.name ?? '',
      usualFee: contact?.usualFee ?? '',
      address: contact?.address ?? BLANK_ADDRESS,
      vatId: contact?.vatId ?? '',
    },
    writeOf: (subjectId, fields, changes) =>
      contact
        ? { kind: 'editContact', subjectId, fields: changes }
        : { kind: 'addContact', subjectId, fields },
  });
  const { control } = form;

  return (
    <FormSheet
      title={contact ? 'Edit operator' : 'New operator'}
      form={form}
      saveLabel="Save operator"
      onClose={sheet.onClose}
      otherAction={
        contact && <ArchiveButton kind="editContact" subject={contact} onClose={sheet.onClose} />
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
