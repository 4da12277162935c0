import type { issuerDetails } from '@tandem/core/api/profile';
import { formatIban } from '@tandem/core/tax';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { AddressFields, BLANK_ADDRESS } from '@/theme/fields/AddressFields';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';

/** An issuer's stored details, as the values of a form. */
export function issuerValues(issuer: z.output<typeof issuerDetails>) {
  return {
    address: issuer.address ?? BLANK_ADDRESS,
    iban: formatIban(issuer.iban ?? ''),
    taxNumber: issuer.taxNumber ?? '',
    vatId: issuer.vatId ?? '',
    chargesVat: issuer.chargesVat,
    invoiceFooter: issuer.invoiceFooter,
  };
}

type IssuerValues = ReturnType<typeof issuerValues>;

/** What an invoice says about a pilot or an operator. Core's `issuerFields` reads it. */
export function IssuerFields<Values extends IssuerValues, Parsed>({
  control,
}: {
  control: Control<Values, unknown, Parsed>;
}) {
  const field = (name: keyof IssuerValues) => ({ control, name: name as FieldPath<Values> });
  const vatId: unknown = useWatch(field('vatId'));
  return (
    <>
      <AddressFields {...field('address')} />
      <TextField {...field('iban')} kind="code" label="IBAN" />
      <TextField {...field('taxNumber')} kind="code" label="Tax number" />
      <TextField
        {...field('vatId')}
        kind="code"
        label="VAT ID"
        placeholder="Optional"
        hint={vatId ? undefined : 'Without one, invoices carry no VAT and say why.'}
      />
      {vatId !== '' && (
        <SwitchField
          {...field('chargesVat')}
          label="Charge VAT"
          hint="Turn off if you hold a VAT ID but are exempt as a small taxpayer."
        />
      )}
      <TextField
        {...field('invoiceFooter')}
        kind="notes"
        label="Invoice footer"
        placeholder="Optional, such as your registration number"
      />
    </>
  );
}
