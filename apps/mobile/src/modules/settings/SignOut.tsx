import { countOf } from '@tandem/core/fields';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { signOut } from '@/data/sign-in';
import { usePendingCount } from '@/modules/flights';
import { confirm } from '@/theme/confirm';
import { ItemCard } from '@/theme/ItemCard';

export function SignOut() {
  const pending = usePendingCount();

  async function askAndSignOut() {
    const agreed = await confirm({
      title: pending > 0 ? `${countOf(pending, 'flight')} not synced yet` : 'Sign out?',
      message:
        pending > 0
          ? 'Unsynced flights exist only on this device, and are sent when you sign in here again.'
          : 'Expiry alerts stop on this device until you sign in again.',
      action: 'Sign out',
      destructive: pending > 0,
    });
    if (agreed) await signOut();
  }

  return <ItemCard icon={SignOutIcon} title="Sign out" onPress={askAndSignOut} />;
}
