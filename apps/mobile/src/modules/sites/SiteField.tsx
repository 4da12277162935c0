import { joined } from '@tandem/core/fields';
import { findNamesake } from '@tandem/core/sites';
import type { Logbook } from '@tandem/core/sync';
import { type FieldValues, useWatch } from 'react-hook-form';
import { optionsInUse, useLogbook } from '@/modules/sync';
import { AddablePickerField } from '@/theme/fields/AddablePickerField';
import type { ChoiceFieldProps } from '@/theme/fields/use-choice-field';
import { SiteSheet } from './SiteSheet';

/** An operator may share a site that the pilot already has. Its own then carries its name. */
function toldApart({ sites, names }: Logbook) {
  return sites.map((site) => {
    const others = sites.filter(({ id, archived }) => id !== site.id && !archived);
    const isAmbiguous = site.operatorId !== null && findNamesake(others, site.name);
    return isAmbiguous
      ? { ...site, name: joined(site.name, names.get(site.operatorId ?? '')) }
      : site;
  });
}

/** Picks a site, or adds one. */
export function SiteField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed>,
) {
  const chosen: unknown = useWatch({ control: props.control, name: props.name });
  const options = optionsInUse(toldApart(useLogbook()), chosen);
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
