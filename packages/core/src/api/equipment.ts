import { z } from 'zod';
import { isoDate } from '../dates';
import { clearable, id, requiredText, text } from '../fields';
import { byId, endpoint, pageOf } from './endpoint';

export const EQUIPMENT_TYPES = ['wing', 'harness', 'reserve', 'passengerHarness'] as const;

export const equipmentFields = z.object({
  type: z.enum(EQUIPMENT_TYPES, 'Choose a type'),
  make: requiredText(80, 'Enter the maker'),
  model: text(80).optional(),
  serial: text(80).optional(),
  lastInspection: clearable(isoDate),
  nextInspection: clearable(isoDate),
  /** The operator whose fleet it is in. */
  operatorId: clearable(id),
  retired: z.boolean().optional(),
});

export const newEquipment = equipmentFields.extend({ id });

export const equipmentItem = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  operatorId: z.string().nullable(),
  type: z.enum(EQUIPMENT_TYPES),
  make: z.string(),
  model: z.string(),
  serial: z.string(),
  lastInspection: z.string().nullable(),
  nextInspection: z.string().nullable(),
  retired: z.boolean(),
});
export type EquipmentItem = z.output<typeof equipmentItem>;

export const equipmentApi = {
  list: endpoint({
    method: 'GET',
    path: '/equipment',
    summary: "The pilot's equipment and their operators' fleets, retired items too",
    access: 'signedIn',
    reply: pageOf(equipmentItem),
  }),
  create: endpoint({
    method: 'POST',
    path: '/equipment',
    summary: 'Add an item',
    access: 'queuedEntry',
    body: newEquipment,
    reply: equipmentItem,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/equipment/:id',
    summary: 'Edit or retire an item',
    access: 'entry',
    params: byId,
    body: equipmentFields.partial(),
    reply: equipmentItem,
  }),
};
