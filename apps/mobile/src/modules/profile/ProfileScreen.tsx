import { profileFields } from '@tandem/core/api/profile';
import { useProfile } from '@/data/account';
import { FieldPair } from '@/theme/fields/FieldShell';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { SectionLabel } from '@/theme/SectionLabel';
import { Text } from '@/theme/Text';
import { backToSettings, ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './use-profile-form';

const pilotFields = profileFields.pick({
  name: true,
  timezone: true,
  defaultPrice: true,
  openingFlights: true,
  openingMinutes: true,
});

export function ProfileScreen() {
  const profile = useProfile();
  const typed = {
    name: profile.name,
    timezone: profile.timezone,
    defaultPrice: profile.defaultPrice ?? '',
    openingFlights: String(profile.openingFlights),
    openingMinutes: String(profile.openingMinutes),
  };
  const form = useProfileForm(pilotFields, typed, backToSettings);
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
          name="openingMinutes"
          kind="whole"
          label="Minutes"
          className="flex-1"
        />
      </FieldPair>
    </ProfileFormScreen>
  );
}
