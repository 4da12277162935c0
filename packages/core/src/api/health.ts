import { z } from 'zod';
import { endpoint } from './endpoint';

export const healthApi = {
  check: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
};
