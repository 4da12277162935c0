import type { Site } from '@tandem/core/api/sites';
import { readCoordinates, siteForm, siteFormValues, timezoneOfPlace } from '@tandem/core/sites';
import { changedFields } from '@tandem/core/sync';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/adapters/ids';
import { useProfile } from '@/data/account';
import { withPlan } from '@/data/plan';
import { queueWrite } from '@/modules/sync';
import { Button } from '@/theme/Button';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { useSchemaForm } from '@/theme/fields/use-schema-form';
import { FormSheet } from '@/theme/FormSheet';
import { showToast } from '@/theme/toast';
import { PlaceCard } from './PlaceCard';
import { SharingField } from './SharingField';

const setArchived = (site: Site, archived: boolean) =>
  queueWrite({ kind: 'editSite', subjectId: site.id, fields: { archived } });

const restoreSite = withPlan((site: Site) => setArchived(site, false));

/** Adds a site, or edits the given one. Both work offline. */
export function SiteSheet({ site, onClose, onSaved }: AddingProps & { site?: Site }) {
  const [subjectId] = useState(() => site?.id ?? newId());
  const form = useSchemaForm({
    schema: siteForm,
    defaultValues: siteFormValues(site, useProfile().timezone),
    async onSubmit(fields) {
      await queueWrite(
        site
          ? { kind: 'editSite', subjectId, fields: changedFields(site, fields) }
          : { kind: 'addSite', subjectId, fields },
      );
      onSaved?.(subjectId);
      onClose();
    },
  });
  const { control } = form;
  const place = readCoordinates(useWatch({ control, name: 'coordinates' }));

  function suggestTimezone(pasted: string) {
    const timezone = timezoneOfPlace(readCoordinates(pasted) ?? {});
    if (timezone) form.setValue('timezone', timezone);
  }

  async function archive(current: Site) {
    await setArchived(current, true);
    showToast('Site archived', { undo: () => restoreSite(current) });
    onClose();
  }

  function restore(current: Site) {
    onClose();
    return restoreSite(current);
  }

  return (
    <FormSheet
      title={site ? 'Edit site' : 'New site'}
      form={form}
      saveLabel="Save site"
      onClose={onClose}
      otherAction={
        site && (
          <Button
            variant="secondary"
            label={site.archived ? 'Restore' : 'Archive'}
            onPress={() => (site.archived ? restore(site) : archive(site))}
          />
        )
      }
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
