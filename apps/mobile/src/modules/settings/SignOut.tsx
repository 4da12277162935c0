import { countOf } from '@tandem/core/fields';
import { isDocumentSave } from '@tandem/core/sync';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { signOut } from '@/data/sign-in';
import { useDraftCount } from '@/modules/documents';
import { useSyncState } from '@/modules/sync';
import { confirm } from '@/theme/feedback/confirm';
import { ItemCard } from '@/theme/content/ItemCard';

function consequences(changes: number, documents: number) {
  const warnings = [
    changes > 0 &&
      `${countOf(changes, 'change')} not sent yet will stay on this device only, until you sign in here again.`,
    documents > 0 &&
      `${countOf(documents, 'document')} not saved yet will be deleted from this device.`,
    'Expiry alerts stop on this device until you sign in again.',
  ];
  return warnings.filter(Boolean).join('\n\n');
}

export function SignOut() {
  const { logbook, writes } = useSyncState();
  const waitingDocuments = new Set(writes.filter(isDocumentSave).map(({ subjectId }) => subjectId));
  const changes = logbook.unsent.size - waitingDocuments.size;
  const documents = waitingDocuments.size + useDraftCount();

  async function askAndSignOut() {
    const agreed = await confirm({
      title: 'Sign out?',
      message: consequences(changes, documents),
      action: 'Sign out',
      destructive: changes + documents > 0,
    });
    if (agreed) await signOut();
  }

  return <ItemCard icon={SignOutIcon} title="Sign out" onPress={askAndSignOut} />;
}
