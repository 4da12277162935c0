import { issuerFields, profileFields } from '@tandem/core/api/profile';
import { useProfile } from '@/data/account';
import { Text } from '@/theme/content/Text';
import { TextField } from '@/theme/fields/TextField';
import { IssuerFields, issuerValues } from './IssuerFields';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './use-profile-form';

const details = issuerFields.extend({ businessName: profileFields.shape.businessName });

export function InvoiceDetailsScreen() {
  const profile = useProfile();
  const saved = { ...issuerValues(profile), businessName: profile.businessName ?? '' };
  const form = useProfileForm(details, saved);
  return (
    <ProfileFormScreen title="Invoice details" form={form}>
      <Text colour="muted">These go on new invoices. Issued ones stay as they are.</Text>
      <TextField
        control={form.control}
        name="businessName"
        kind="name"
        label="Business name"
        placeholder={profile.name}
        hint="Optional. Passengers and the roster still see your own name."
      />
      <IssuerFields control={form.control} />
    </ProfileFormScreen>
  );
}
