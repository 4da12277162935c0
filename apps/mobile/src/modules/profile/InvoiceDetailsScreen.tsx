import { issuerFields } from '@tandem/core/api/profile';
import { useProfile } from '@/data/account';
import { Text } from '@/theme/content/Text';
import { IssuerFields, issuerValues } from './IssuerFields';
import { backToSettings, ProfileFormScreen } from './ProfileFormScreen';
import { useProfileForm } from './use-profile-form';

export function InvoiceDetailsScreen() {
  const form = useProfileForm(issuerFields, issuerValues(useProfile()), backToSettings);
  return (
    <ProfileFormScreen title="Invoice details" form={form}>
      <Text colour="muted">These go on new invoices. Issued ones stay as they are.</Text>
      <IssuerFields control={form.control} />
    </ProfileFormScreen>
  );
}
