import type { EquipmentItem } from '@tandem/core/api/equipment';
import { formatDate } from '@tandem/core/dates';
import { EQUIPMENT_LABELS, equipmentName } from '@tandem/core/equipment';
import { BackpackIcon } from 'phosphor-react-native/src/icons/Backpack';
import { Card } from '@/theme/content/Card';
import { DetailLine } from '@/theme/content/DetailLine';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { EditItemScreen } from './EditItemScreen';
import { InspectionLead } from './InspectionLead';
import { ItemFacts } from './ItemFacts';
import { useEquipment, useIsInCare } from './use-equipment';

function FleetItem({ item }: { item: EquipmentItem }) {
  const { type, serial, lastInspection, retired } = item;
  return (
    <>
      <InspectionLead item={item} label="Next inspection" />
      <Card>
        <DetailLine label="Type" value={EQUIPMENT_LABELS[type]} />
        <DetailLine label="Serial number" value={serial} />
        <DetailLine label="Last inspection" value={lastInspection && formatDate(lastInspection)} />
        <ItemFacts item={item} />
        <DetailLine label="Status" value={retired ? 'Retired' : 'In use'} />
      </Card>
      <Notice message="Only its owner and the operator's admins can change it." />
    </>
  );
}

export function ItemScreen({ id }: { id: string }) {
  const equipment = useEquipment();
  const isInCare = useIsInCare();
  const item = equipment.data?.find((each) => each.id === id);
  if (item && isInCare(item)) return <EditItemScreen key={id} item={item} />;

  return (
    <Screen title={item ? equipmentName(item) : 'Equipment'} back="/equipment">
      <Loaded query={equipment}>
        {() =>
          item ? (
            <FleetItem item={item} />
          ) : (
            <Empty
              icon={BackpackIcon}
              title="This item is not here"
              message="Its owner may have taken it out of the fleet."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
