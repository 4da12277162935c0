import { z } from 'zod';
import { requiredText } from '../fields';
import { endpoint } from './endpoint';
import { profile } from './profile';

export const planApi = {
  store: endpoint({
    method: 'GET',
    path: '/plan/store',
    summary: 'The store whose receipts this server takes, if any',
    access: 'signedIn',
    reply: z.object({ store: z.enum(['test', 'none']) }),
  }),
  redeem: endpoint({
    method: 'POST',
    path: '/plan/receipts',
    summary: 'Check a receipt and extend the plan. Sent again, it adds nothing',
    access: 'signedIn',
    body: z.object({ receipt: requiredText(20_000, 'Send the receipt') }),
    reply: profile,
  }),
};
