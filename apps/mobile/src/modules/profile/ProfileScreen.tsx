import { MAX_OPENING_HOURS, profileFields } from '@tandem/core/api/profile';
import { typedNumber } from '@tandem/core/fields';
import { useProfile } from '@/data/account';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './use-profile-form';

// A paper logbook's total is in hours. Two places are enough to give the same minutes back.
const HOUR_PLACES = 2;
const inHours = (minutes: number) => String(Number((minutes / 60).toFixed(HOUR_PLACES)));

const pilotFields = profileFields
  .pick({ name: true, timezone: true, defaultPrice: true, openingFlights: true })
  .extend({ openingHours: typedNumber({ places: HOUR_PLACES, max: MAX_OPENING_HOURS }) })
  .transform(({ openingHours, ...fields }) => ({
    ...fields,
    openingMinutes: Math.round(openingHours * 60),
  }));

export function ProfileScreen() {
  const profile = useProfile();
  const saved = {
    name: profile.name,
    timezone: profile.timezone,
    defaultPrice: profile.defaultPrice ?? '',
    openingFlights: String(profile.openingFlights),
    openingHours: inHours(profile.openingMinutes),
  };
  const form = useProfileForm(pilotFields, saved);
  const { control } = form;

  return (
    <ProfileFormScreen title="Profile" form={form}>
      <TextField control={control} name="name" kind="name" label="Name" autoComplete="name" />
      <TimezoneField
        control={control}
        name="timezone"
        label="Home timezone"
        hint="Alerts come at 09:00 there."
      />
      <TextField
        control={control}
        name="defaultPrice"
        kind="decimal"
        label="Default price, €"
        placeholder="Optional"
      />
      <SectionLabel>Before this logbook</SectionLabel>
      <Text variant="detail">What you flew earlier is added to your lifetime totals.</Text>
      <FieldPair>
        <TextField
          control={control}
          name="openingFlights"
          kind="whole"
          label="Flights"
          className="flex-1"
        />
        <TextField
          control={control}
          name="openingHours"
          kind="decimal"
          label="Hours"
          className="flex-1"
        />
      </FieldPair>
    </ProfileFormScreen>
  );
}
