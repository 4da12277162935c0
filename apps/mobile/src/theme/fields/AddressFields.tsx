import type { Address } from '@tandem/core/fields';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { FieldPair } from './FieldShell';
import { TextField } from './TextField';
import type { FieldProps } from './use-field';

export const BLANK_ADDRESS: Address = { street: '', postcode: '', city: '', country: '' };

export function AddressFields<Values extends FieldValues, Parsed>({
  control,
  name,
}: Pick<FieldProps<Values, Parsed>, 'control' | 'name'>) {
  const part = (key: keyof Address) => ({ control, name: `${name}.${key}` as FieldPath<Values> });
  return (
    <>
      <TextField {...part('street')} kind="name" label="Street and number" />
      <FieldPair>
        <TextField {...part('postcode')} kind="code" label="Postcode" className="flex-[2]" />
        <TextField {...part('city')} kind="name" label="Town or city" className="flex-[3]" />
      </FieldPair>
      <TextField {...part('country')} kind="name" label="Country" placeholder="Optional" />
    </>
  );
}
