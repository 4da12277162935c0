import { accountApi } from '@tandem/core/api/account';
import { isApiError } from '@tandem/core/api/errors';
import { FORMER_PILOT } from '@tandem/core/operators';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { send } from '@/data/api';
import { endSignIn } from '@/data/ending';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { ExportAllCard } from './AccountActions';

export function DeleteAccountScreen() {
  const [soleAdminProblem, setSoleAdminProblem] = useState<string | null>(null);
  // The operator may have been handed over or closed in between.
  useFocusEffect(useCallback(() => setSoleAdminProblem(null), []));

  async function askAndDelete() {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'Your logbook, documents and invoices are erased for good. This cannot be undone.',
      action: 'Delete for good',
      destructive: true,
    });
    if (!agreed) return;
    try {
      await send(accountApi.remove);
      await endSignIn('deleted');
    } catch (error) {
      if (!isApiError(error, 'lastAdmin')) throw error;
      setSoleAdminProblem(error.message);
    }
  }

  return (
    <Screen
      title="Delete account"
      back="/settings"
      actions={<Button variant="danger" label="Delete my account" onPress={askAndDelete} />}
    >
      {soleAdminProblem ? (
        <Notice
          tone="danger"
          message={soleAdminProblem}
          action={{ label: 'Open Operators', onPress: () => router.push('/operators') }}
        />
      ) : null}
      <Notice
        tone="warning"
        title="Export first"
        message="The law requires you to keep the invoices that you issued for 10 years. The export holds your own, and those of each operator that you run now. A closed operator’s are not in it."
      />
      <ExportAllCard />

      <SectionLabel>What goes</SectionLabel>
      <Card>
        <Text>
          Your profile, logbook, passengers, documents, scans, equipment and invoices, on the server
          and on this device. Your places on shifts reopen.
        </Text>
      </Card>

      <SectionLabel>What stays</SectionLabel>
      <Card>
        <Text>
          An operator keeps the flights flown for it and your invoices to it, under “{FORMER_PILOT}
          ”, without your details or your passengers’. Sites and gear that others have flown stay as
          names.
        </Text>
        <Text>
          Invoices that an operator issued stay whole, also once it has closed. Its name stays while
          another pilot’s logbook can show it.
        </Text>
      </Card>
    </Screen>
  );
}
