import type { FieldValues } from 'react-hook-form';
import { isAdminOf, useOperators } from '@/modules/operators';
import { PickerField } from '@/theme/fields/PickerField';
import type { FieldProps } from '@/theme/fields/use-field';

/** Lets an operator's admin share a site with its members. Others see nothing. */
export function SharingField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
) {
  const options = useOperators()
    .filter(isAdminOf)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
  return (
    <PickerField
      {...props}
      options={[{ value: '', label: 'Nobody' }, ...options]}
      hint="Its pilots can log flights at a shared site. Sharing cannot be undone."
    />
  );
}
