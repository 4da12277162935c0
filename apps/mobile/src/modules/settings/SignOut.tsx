import { countOf } from '@tandem/core/fields';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { signOut } from '@/data/sign-in';
import { useDraftCount } from '@/modules/documents';
import { usePendingCount } from '@/modules/sync';
import { confirm } from '@/theme/feedback/confirm';
import { ItemCard } from '@/theme/content/ItemCard';

function consequences(pending: number, drafts: number) {
  const warnings = [
    pending > 0 &&
      `${countOf(pending, 'flight')} not synced yet will stay on this device only, until you sign in here again.`,
    drafts > 0 && `${countOf(drafts, 'document')} not saved yet will be deleted from this device.`,
    'Expiry alerts stop on this device until you sign in again.',
  ];
  return warnings.filter(Boolean).join('\n\n');
}

export function SignOut() {
  const pending = usePendingCount();
  const drafts = useDraftCount();

  async function askAndSignOut() {
    const agreed = await confirm({
      title: 'Sign out?',
      message: consequences(pending, drafts),
      action: 'Sign out',
      destructive: pending + drafts > 0,
    });
    if (agreed) await signOut();
  }

  return <ItemCard icon={SignOutIcon} title="Sign out" onPress={askAndSignOut} />;
}
