import { useLocalSearchParams } from 'expo-router';
import { AccountantScreen } from '@/modules/invoices/accountant/AccountantScreen';

export default function AccountantRoute() {
  const { issuerId } = useLocalSearchParams<{ issuerId?: string }>();
  return <AccountantScreen issuerId={issuerId || undefined} />;
}
