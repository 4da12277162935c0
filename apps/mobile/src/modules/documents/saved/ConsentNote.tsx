import { SIDES } from '@tandem/core/api/documents';
import { formatDate, localDate } from '@tandem/core/dates';
import { View } from 'react-native';
import { currentProfile, useProfile } from '@/data/account';
import { queueWrite, useLogbook } from '@/modules/sync';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { showToast } from '@/theme/feedback/toast';
import { type Draft, newScanOf } from '../drafts/draft';
import { allDrafts, dropDraft } from '../drafts/store';

const scansOf = (draft: Draft) => SIDES.flatMap((side) => newScanOf(draft, side) ?? []);

const holdsMedical = (draft: Draft) =>
  [draft.start, draft.values, ...scansOf(draft).map(({ reading }) => reading)].some(
    (details) => details?.type === 'medical',
  );

/** Only the pilot knows what is on a scan that has been neither read nor given a type. */
async function askAboutUnknownScans() {
  const unknown = allDrafts().filter((draft) => !draft.values.type && scansOf(draft).length > 0);
  if (unknown.length === 0) return;
  const several = unknown.length > 1;
  const agreed = await confirm({
    title: several ? 'Delete the unread photos too?' : 'Delete the unread photo too?',
    message: `${several ? `${unknown.length} scans wait` : 'A scan waits'} on this device as “New document”, and may show a medical.`,
    action: 'Delete',
    cancel: 'Keep',
    destructive: true,
  });
  if (agreed) for (const { id } of unknown) await dropDraft(id);
}

async function askAndWithdraw() {
  const agreed = await confirm({
    title: 'Withdraw your consent?',
    message:
      'All your medicals are deleted, with their scans, alerts and calendar events. This cannot be undone.',
    action: 'Withdraw and delete',
    destructive: true,
  });
  if (!agreed) return;
  await queueWrite({ kind: 'withdrawConsent', subjectId: currentProfile().id });
  for (const { id } of allDrafts().filter(holdsMedical)) await dropDraft(id);
  await askAboutUnknownScans();
  showToast('Consent withdrawn, and your medicals deleted');
}

export function ConsentNote() {
  const { givenAt } = useLogbook().consent;
  const { timezone } = useProfile();
  if (!givenAt) return null;
  return (
    <View className="mt-auto flex-row items-center pl-1 pt-4">
      <Text variant="detail" className="flex-1">
        {`Medicals are kept with your consent of ${formatDate(localDate(givenAt, timezone))}.`}
      </Text>
      <Button
        compact
        variant="quiet"
        label="Withdraw"
        accessibilityLabel="Withdraw consent"
        onPress={askAndWithdraw}
      />
    </View>
  );
}
