import { profileFields } from '@tandem/core/api/profile';
import { deviceTimezone } from '@tandem/core/dates';
import { Redirect } from 'expo-router';
import { useAccount, useProfile } from '@/data/account';
import { updateProfile } from '@/data/profile';
import { signOut } from '@/data/sign-in';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';

const onboarding = profileFields.pick({
  name: true,
  timezone: true,
  defaultPrice: true,
  iban: true,
  vatId: true,
  reviewUrl: true,
});

export function OnboardingScreen() {
  const { status, profile } = useAccount();
  if (status !== 'signedIn') return <Redirect href="/sign-in" />;
  return profile?.name ? <Redirect href="/" /> : <OnboardingForm />;
}

function OnboardingForm() {
  const { email, timezone: storedTimezone } = useProfile();
  const { control, problem, submit } = useEditForm({
    schema: onboarding,
    saved: {
      name: '',
      timezone: deviceTimezone(),
      defaultPrice: '',
      iban: '',
      vatId: '',
      reviewUrl: '',
    },
    // The timezone is a guess, which Start confirms, and so a change unless it is already stored.
    onSubmit: (changes, { timezone }) =>
      updateProfile(timezone === storedTimezone ? changes : { ...changes, timezone }),
  });

  return (
    <Screen
      title="Welcome"
      back={false}
      problem={problem}
      actions={<Button label="Start" onPress={submit} />}
    >
      <Text colour="muted">Only your name is needed now. The rest can wait for Settings.</Text>
      <TextField control={control} name="name" kind="name" label="Name" autoComplete="name" />
      <TimezoneField control={control} name="timezone" label="Home timezone" />
      <TextField
        control={control}
        name="defaultPrice"
        kind="decimal"
        label="Default price, €"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="iban"
        kind="code"
        label="IBAN"
        placeholder="Optional"
        hint="For the payment code on your invoices."
      />
      <TextField control={control} name="vatId" kind="code" label="VAT ID" placeholder="Optional" />
      <TextField
        control={control}
        name="reviewUrl"
        kind="url"
        label="Review link"
        placeholder="Optional"
        hint="Where passengers can review you, such as your Google page."
      />
      <Button variant="quiet" label={`Not ${email}? Sign out`} onPress={signOut} />
    </Screen>
  );
}
