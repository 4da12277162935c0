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
  /** The operator's property, which stays in its fleet whoever leaves. For admins. */
  ownedByOperator: z.boolean().optional(),
  retired: z.boolean().optional(),
});

export const newEquipment = equipmentFields.extend({ id });
export type NewEquipment = z.output<typeof newEquipment>;

const equipmentChanges = equipmentFields.partial();
export type EquipmentChanges = z.output<typeof equipmentChanges>;

export const equipmentItem = z.object({
  id: z.string(),
  /** Null when the operator owns it. */
  ownerId: z.string().nullable(),
  /** The pilot or the operator. Only an item in a fleet has it. */
  ownerName: z.string().optional(),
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
    summary: 'Add an item. Sent again, it changes nothing',
    access: 'queuedEntry',
    body: newEquipment,
    reply: equipmentItem,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/equipment/:id',
    summary: 'Edit an item, or bring it back from retirement',
    access: 'queuedEntry',
    params: byId,
    body: equipmentChanges,
    reply: equipmentItem,
  }),
  usage: endpoint({
    method: 'GET',
    path: '/equipment/:id/usage',
    summary: "Every pilot's flights with a wing or harness after the day of its last inspection",
    access: 'signedIn',
    params: byId,
    reply: z.object({ flights: z.number(), minutes: z.number() }),
  }),
  retire: endpoint({
    method: 'DELETE',
    path: '/equipment/:id',
    summary: 'Retire an item. Its alerts stop, and past flights keep its name',
    access: 'signedIn',
    params: byId,
  }),
};
