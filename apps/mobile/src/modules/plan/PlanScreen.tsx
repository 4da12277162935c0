import { planApi } from '@tandem/core/api/plan';
import type { BillingPeriod } from '@tandem/core/plan';
import { useState } from 'react';
import { View } from 'react-native';
import { refresh } from '@/data/freshness';
import { usePlanState } from '@/data/plan';
import { useApi } from '@/data/queries';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { useBilling } from './billing';
import { PlanLead } from './PlanLead';

const PERIODS = optionsOf<BillingPeriod>({ monthly: 'Monthly', yearly: 'Yearly' });

/** Also the paywall. */
export function PlanScreen() {
  const billing = useBilling();
  const isActive = usePlanState() === 'active';
  const shop = useApi(planApi.store, {});
  const [period, setPeriod] = useState<BillingPeriod>('monthly');

  async function purchase() {
    await billing.purchase(period);
    showToast('Test purchase made. Your plan is active');
    void refresh();
  }

  async function restore() {
    const state = await billing.restore();
    showToast(state === 'active' ? 'Your plan is active' : 'No running plan was found');
    void refresh();
  }

  return (
    <Screen
      title="Plan"
      actions={
        <>
          <Button variant="secondary" label="Restore" onPress={restore} />
          {shop.data?.store === 'test' && (
            <Button label={`${isActive ? 'Extend' : 'Buy'} ${period}`} onPress={purchase} />
          )}
        </>
      }
    >
      <PlanLead />
      <Card>
        <View>
          <Text variant="strong">With the Pilot plan</Text>
          <Text colour="muted">
            Log and edit flights, issue invoices, add documents and equipment, and claim shifts.
          </Text>
        </View>
        <View>
          <Text variant="strong">Without it</Text>
          <Text colour="muted">
            You can still see, export and delete everything, and ask for reviews. Your alerts go on.
          </Text>
        </View>
      </Card>
      <Loaded query={shop}>
        {({ store }) =>
          store === 'test' ? (
            <>
              <SectionLabel>Choose a plan</SectionLabel>
              <Chips label="Plan" options={PERIODS} value={period} onChange={setPeriod} />
              <Notice
                title="Test purchase"
                message="No store is connected, and nothing is charged. The time is added to what you have left."
              />
            </>
          ) : (
            <Notice
              tone="warning"
              title="No store is connected"
              message="Plans cannot be bought here. Ask whoever runs this server to set yours, then tap Restore."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
