import { type EquipmentItem, equipmentFields } from '@tandem/core/api/equipment';
import type { IsoDate } from '@tandem/core/dates';
import {
  INSPECTED_IN_FUTURE,
  INSPECTIONS_OUT_OF_ORDER,
  inspectionsInOrder,
  isInspectedInFuture,
} from '@tandem/core/equipment';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export const itemSchema = (today: IsoDate) =>
  equipmentFields
    .omit({ retired: true })
    .refine((item) => !isInspectedInFuture(item, today), {
      path: ['lastInspection'],
      error: INSPECTED_IN_FUTURE,
    })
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
  z.output<ReturnType<typeof itemSchema>>
>;
