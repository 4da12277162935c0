import { compareDue } from '@tandem/core/alerts';
import type { EquipmentItem } from '@tandem/core/api/equipment';
import { equipmentName } from '@tandem/core/equipment';
import { router } from 'expo-router';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { useState } from 'react';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useOperators } from '@/modules/operators';
import { OutboxNotice } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { List } from '@/theme/lists/List';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { ScopeChips } from '@/theme/controls/ScopeChips';
import { EquipmentCard } from './EquipmentCard';
import { InspectionLead } from './InspectionLead';
import { useEquipment } from './use-equipment';

const mostUrgentFirst = (a: EquipmentItem, b: EquipmentItem) =>
  Number(a.retired) - Number(b.retired) || compareDue(a.nextInspection, b.nextInspection);

export function EquipmentScreen({ operatorId }: { operatorId?: string }) {
  const { id: pilotId } = useProfile();
  const today = useToday();
  const equipment = useEquipment();
  const operators = useOperators();
  const [chosen, choose] = useState(operatorId);
  const fleetId = operators.find(({ id }) => id === chosen)?.id;

  const items = (equipment.data ?? [])
    .filter((item) => (fleetId ? item.operatorId === fleetId : item.ownerId === pilotId))
    .sort(mostUrgentFirst);
  const [first] = items;
  const add = withPlan(() =>
    router.push({ pathname: '/equipment/new', params: fleetId ? { operatorId: fleetId } : {} }),
  );

  return (
    <Screen
      title="Equipment"
      scroll={false}
      actions={<Button label="Add equipment" onPress={add} />}
    >
      <ScopeChips
        label="Whose equipment"
        operators={operators}
        operatorId={fleetId}
        onChange={choose}
      />
      <Loaded
        query={{ ...equipment, data: equipment.data && items }}
        empty={
          <Empty
            icon={BackpackIcon}
            title={fleetId ? 'Nothing in this fleet yet' : 'No equipment yet'}
            message="Add wings, harnesses and reserves, for alerts 30, 14 and 3 days before each inspection."
          />
        }
      >
        {() => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(item) => (
              <EquipmentCard item={item} today={today} inFleet={Boolean(fleetId)} />
            )}
            extraData={`${today} ${fleetId}`}
            header={
              <>
                {first && <InspectionLead item={first} label={`Next · ${equipmentName(first)}`} />}
                <OutboxNotice about="equipment" />
              </>
            }
            onRefresh={equipment.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
