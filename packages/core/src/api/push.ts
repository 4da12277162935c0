import { z } from 'zod';
import { byId, endpoint, pageOf } from './endpoint';

const pushMessage = z.object({
  id: z.string(),
  /** Empty when the message is about no one shift. */
  shiftId: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: z.string(),
});
export type PushMessage = z.output<typeof pushMessage>;

export const pushApi = {
  waiting: endpoint({
    method: 'GET',
    path: '/push-messages',
    summary:
      'The changes to shifts and memberships that the caller has not dismissed, oldest first',
    access: 'signedIn',
    reply: pageOf(pushMessage),
  }),
  dismiss: endpoint({
    method: 'DELETE',
    path: '/push-messages/:id',
    summary: 'Dismiss a message that was read. Sent again, it succeeds again',
    access: 'signedIn',
    params: byId,
  }),
};
