import { documentsApi } from '@tandem/core/api/documents';
import { formatDate, localDate } from '@tandem/core/dates';
import { View } from 'react-native';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { allDrafts, dropDraft } from './drafts';
import { useMedicalConsent } from './use-documents';

async function askAndWithdraw() {
  const agreed = await confirm({
    title: 'Withdraw your consent?',
    message:
      'All your medicals are deleted, with their scans, alerts and calendar events. This cannot be undone.',
    action: 'Withdraw and delete',
    destructive: true,
  });
  if (!agreed) return;
  await send(documentsApi.withdrawConsent, { query: {} });
  for (const { id, values } of allDrafts()) if (values.type === 'medical') await dropDraft(id);
  showToast('Consent withdrawn, and your medicals deleted');
}

export function ConsentNote() {
  const givenAt = useMedicalConsent();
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
