import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { equipmentApi, type newEquipment } from '@tandem/core/api/equipment';
import type { Pilot } from './stand-in';

export function addEquipment(pilot: Pilot, item: Partial<z.input<typeof newEquipment>> = {}) {
  return pilot.call(equipmentApi.create, {
    body: { id: randomUUID(), type: 'wing', make: 'Ozone', model: 'Magnum 4', ...item },
  });
}
