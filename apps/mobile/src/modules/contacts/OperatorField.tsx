import { type FieldValues, useWatch } from 'react-hook-form';
import { optionsInUse } from '@/modules/sync';
import { AddablePickerField } from '@/theme/fields/AddablePickerField';
import type { ChoiceFieldProps } from '@/theme/fields/use-choice-field';
import { ContactSheet } from './ContactSheet';
import { useContacts } from './use-contacts';

/** Picks the operator that a flight was flown for, or adds a private one. */
export function OperatorField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed>,
) {
  const chosen: unknown = useWatch({ control: props.control, name: props.name });
  const options = optionsInUse(useContacts(), chosen);
  return (
    <AddablePickerField
      {...props}
      options={[{ value: '', label: 'None, my own passenger' }, ...options]}
      addLabel="Add an operator"
      renderSheet={(sheet) => <ContactSheet {...sheet} />}
    />
  );
}
