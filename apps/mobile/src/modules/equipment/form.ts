import { type EquipmentItem, equipmentFields } from '@tandem/core/api/equipment';
import { INSPECTIONS_OUT_OF_ORDER, inspectionsInOrder } from '@tandem/core/equipment';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export const itemSchema = equipmentFields
  .omit({ retired: true })
  .refine(inspectionsInOrder, { path: ['nextInspection'], error: INSPECTIONS_OUT_OF_ORDER });

export function itemValues(item: Partial<EquipmentItem>) {
  return {
    type: item.type ?? 'wing',
    make: item.make ?? '',
    model: item.model ?? '',
    serial: item.serial ?? '',
    lastInspection: item.lastInspection ?? '',
    nextInspection: item.nextInspection ?? '',
    operatorId: item.operatorId ?? '',
    ownedByOperator: item.ownerId === null,
  };
}

export type ItemControl = Control<
  ReturnType<typeof itemValues>,
  unknown,
  z.output<typeof itemSchema>
>;
