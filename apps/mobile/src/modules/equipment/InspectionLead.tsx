import { alertSubjects, deriveAlerts, urgencyOf } from '@tandem/core/alerts';
import type { EquipmentItem } from '@tandem/core/api/equipment';
import { formatDate, formatDay, localDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { useProfile } from '@/data/account';
import { now, useToday } from '@/data/clock';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { useIsInCare } from './use-equipment';

export function InspectionLead({ item, label }: { item: EquipmentItem; label: string }) {
  const { timezone } = useProfile();
  const isInCare = useIsInCare();
  const today = useToday();
  const urgency = urgencyOf('equipment', item.nextInspection, today);
  if (item.retired || !item.nextInspection) return null;

  const daysLeft = urgency.daysLeft ?? 0;
  const alerts = deriveAlerts(alertSubjects({ equipment: [item] }), { now: now(), timezone });
  const alertDays = alerts.map(({ firesAt }) => formatDay(localDate(firesAt, timezone), today));
  return (
    <LeadBlock
      label={label}
      figure={daysLeft > 0 ? countOf(daysLeft, 'day') : urgency.label}
      facts={[
        { label: 'Due', value: formatDate(item.nextInspection, 'short') },
        ...(isInCare(item)
          ? [{ label: 'Alerts', value: alertDays.join(', ') || 'None left' }]
          : []),
      ]}
    />
  );
}
