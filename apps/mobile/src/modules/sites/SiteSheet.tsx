import type { Site } from '@tandem/core/api/sites';
import { readCoordinates, siteForm, siteFormValues, timezoneOfPlace } from '@tandem/core/sites';
import { changedFields } from '@tandem/core/sync';
import { useWatch } from 'react-hook-form';
import { useProfile } from '@/data/account';
import { ArchiveButton, useQueuedForm } from '@/modules/sync';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { FormSheet } from '@/theme/layout/FormSheet';
import { PlaceCard } from './PlaceCard';
import { SharingField } from './SharingField';

/** Adds a site, or edits the given one. Both work offline. */
export function SiteSheet({ site, ...sheet }: AddingProps & { site?: Site }) {
  const form = useQueuedForm({
    ...sheet,
    id: site?.id,
    schema: siteForm,
    defaultValues: siteFormValues(site, useProfile().timezone),
    writeOf: (subjectId, fields) =>
      site
        ? { kind: 'editSite', subjectId, fields: changedFields(site, fields) }
        : { kind: 'addSite', subjectId, fields },
  });
  const { control } = form;
  const place = readCoordinates(useWatch({ control, name: 'coordinates' }));

  function suggestTimezone(pasted: string) {
    const timezone = timezoneOfPlace(readCoordinates(pasted) ?? {});
    if (timezone) form.setValue('timezone', timezone);
  }

  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      form={form}
      saveLabel="Save site"
      onClose={sheet.onClose}
      otherAction={site && <ArchiveButton kind="editSite" subject={site} onClose={sheet.onClose} />}
    >
      <TextField control={control} name="name" kind="name" label="Site name" autoFocus={!site} />
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="46.1806, 13.7794"
        hint="Optional. Paste numbers or a map link, and flights here get their weather."
        onEdit={suggestTimezone}
      />
      {place && <PlaceCard place={place} />}
      <TextField control={control} name="altitudeM" kind="whole" label="Take-off altitude, m" />
      <TimezoneField control={control} name="timezone" label="Timezone" />
      <SharingField
        control={control}
        name="operatorId"
        label="Shared with"
        disabled={Boolean(site?.operatorId)}
      />
    </FormSheet>
  );
}
