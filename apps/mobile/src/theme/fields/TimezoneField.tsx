import { timezoneNames } from '@tandem/core/dates';
import type { FieldValues } from 'react-hook-form';
import { FieldShell } from './FieldShell';
import { Select } from './Select';
import { type ChoiceFieldProps, useChoiceField } from './use-choice-field';

const PLACE = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

/** Town first, so that typing its first letters finds it. */
function optionOf(zone: string) {
  const [town = zone, ...regions] = zone.replaceAll('_', ' ').split('/').reverse();
  return { value: zone, label: [town, ...regions].join(', ') };
}

const placeOptions = timezoneNames()
  .filter((zone) => PLACE.test(zone))
  .map(optionOf)
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export function TimezoneField<Values extends FieldValues, Parsed>(
  props: ChoiceFieldProps<Values, Parsed>,
) {
  const { shell, choice } = useChoiceField(props);
  const listed = choice.value === '' || PLACE.test(choice.value);
  return (
    <FieldShell {...shell}>
      <Select
        {...choice}
        options={listed ? placeOptions : [optionOf(choice.value), ...placeOptions]}
      />
    </FieldShell>
  );
}
