import { z } from 'zod';
import { bulkFields, type BulkChanges } from '../api/flights-bulk';

export const CHANGE_LABELS = {
  pilotFee: 'My fee',
  price: 'Price',
  operatorId: 'Operator',
  wingId: 'Wing',
  billing: 'Billing',
};

const { pilotFee, price, operatorId, wingId } = bulkFields.shape;

/** The form for a change of many flights. Only the field that is chosen is read. */
export const changeForm = z
  .discriminatedUnion('field', [
    z.object({ field: z.literal('pilotFee'), pilotFee }),
    z.object({ field: z.literal('price'), price }),
    z.object({ field: z.literal('operatorId'), operatorId }),
    z.object({ field: z.literal('wingId'), wingId }),
    z.object({ field: z.literal('billing'), billing: z.enum(['elsewhere', 'open']) }),
  ])
  .transform(({ field, ...chosen }): BulkChanges =>
    'billing' in chosen ? { billedElsewhere: chosen.billing === 'elsewhere' } : chosen,
  );
