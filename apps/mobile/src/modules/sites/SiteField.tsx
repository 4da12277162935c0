import { type FieldValues, useWatch } from 'react-hook-form';
import { optionsInUse } from '@/modules/sync';
import { AddablePickerField } from '@/theme/fields/AddablePickerField';
import type { ChoiceFieldProps } from '@/theme/fields/use-choice-field';
import { SiteSheet } from './SiteSheet';
import { useSites } from './use-sites';

/** Picks a site, or adds one. */
export function SiteField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed>,
) {
  const chosen: unknown = useWatch({ control: props.control, name: props.name });
  const options = optionsInUse(useSites(), chosen);
  return (
    <AddablePickerField
      placeholder={options.length > 0 ? 'Choose a site' : 'Add your first site'}
      {...props}
      options={options}
      addLabel="Add a site"
      renderSheet={(sheet) => <SiteSheet {...sheet} />}
    />
  );
}
