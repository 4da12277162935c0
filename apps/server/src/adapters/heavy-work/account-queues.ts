import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '@tandem/core/api/errors';

interface Limits {
  atOnce: number;
  /** How many more may wait. The next is refused. */
  waiting: number;
}

/** A queue for each account that has work in hand, so that an account only holds up itself. */
export function accountQueues({ atOnce, waiting }: Limits) {
  const queues = new Map<string, { run: LimitFunction; inHand: number }>();

  return async <Result>(accountId: string, work: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(accountId) ?? { run: pLimit(atOnce), inHand: 0 };
    if (queue.inHand >= atOnce + waiting) {
      throw new ApiError('tooManyRequests', { message: 'Too many requests at once. Try again' });
    }
    queues.set(accountId, queue);
    queue.inHand++;
    try {
      return await queue.run(work);
    } finally {
      if (--queue.inHand === 0) queues.delete(accountId);
    }
  };
}
