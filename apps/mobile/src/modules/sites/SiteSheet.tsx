import { invalidField } from '@tandem/core/api/errors';
import type { Site } from '@tandem/core/api/sites';
import { deviceTimezone } from '@tandem/core/dates';
import {
  findNamesake,
  readCoordinates,
  siteForm,
  siteFormValues,
  timezoneOfPlace,
  withWholePlace,
} from '@tandem/core/sites';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '@/data/account';
import { ArchiveButton, queueWrite, useQueuedForm } from '@/modules/sync';
import { Notice } from '@/theme/feedback/Notice';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { FormSheet } from '@/theme/layout/FormSheet';
import { PlaceCard } from './PlaceCard';
import { SharingField } from './SharingField';
import { useSites } from './use-sites';

function NamesakeOffer({ namesake, onSaved, onClose }: AddingProps & { namesake: Site }) {
  const { id, name, archived } = namesake;
  async function accept() {
    if (archived)
      await queueWrite({ kind: 'editSite', subjectId: id, fields: { archived: false } });
    onSaved?.(id);
    onClose();
  }
  return (
    <Notice
      message={`You already have ${name}${archived ? ', archived' : ''}.`}
      action={{ label: archived ? `Restore ${name}` : `Use ${name}`, onPress: accept }}
    />
  );
}

/** Adds a site, or edits the given one. Both work offline. */
export function SiteSheet({ site, ...sheet }: AddingProps & { site?: Site }) {
  const pilotId = useProfile().id;
  const usable = useSites().filter(({ archived, ownerId }) => !archived || ownerId === pilotId);
  // As it was on opening, or the site would meet itself at the moment it is saved.
  const [others] = useState(usable.filter(({ id }) => id !== site?.id));
  const [timezoneHere] = useState(deviceTimezone);
  const [hasChosenTimezone, setHasChosenTimezone] = useState(false);

  const form = useQueuedForm({
    ...sheet,
    id: site?.id,
    schema: siteForm,
    defaultValues: siteFormValues(site, timezoneHere),
    writeOf(subjectId, fields, changes) {
      if (changes.name && findNamesake(others, changes.name)) {
        throw invalidField('name', 'Another site has this name. Add what tells them apart');
      }
      return site
        ? { kind: 'editSite', subjectId, fields: withWholePlace(changes, fields) }
        : { kind: 'addSite', subjectId, fields };
    },
  });
  const { control } = form;
  const [name, coordinates] = useWatch({ control, name: ['name', 'coordinates'] });
  const place = readCoordinates(coordinates);
  const namesake = !site && findNamesake(others, name);

  function suggestTimezone(pasted: string) {
    const timezone = timezoneOfPlace(readCoordinates(pasted) ?? {});
    if (timezone && !hasChosenTimezone) form.setValue('timezone', timezone);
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
      {namesake && <NamesakeOffer namesake={namesake} {...sheet} />}
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="46.1806, 13.7794"
        hint="Optional. Paste numbers or a map link, and flights here get their weather."
        onEdit={suggestTimezone}
      />
      <TimezoneField
        control={control}
        name="timezone"
        label="Timezone"
        hint={place && 'Near a border, check that this is the clock used there.'}
        onEdit={() => setHasChosenTimezone(true)}
      />
      {place && <PlaceCard place={place} />}
      <TextField control={control} name="altitudeM" kind="whole" label="Take-off altitude, m" />
      <SharingField
        control={control}
        name="operatorId"
        label="Shared with"
        disabled={Boolean(site?.operatorId)}
      />
    </FormSheet>
  );
}
