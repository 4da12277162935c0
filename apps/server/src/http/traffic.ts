import { finished } from 'node:stream/promises';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { accountQueues } from '../adapters/heavy-work/account-queues';

/** A request that waits has not been read yet, so it holds no memory. */
const HEAVY_REQUESTS = { atOnce: 4, waiting: 28 };
/** Fewer than PostgreSQL's connections, so that no account's slow queries can take them all. */
const TRANSACTIONS = { atOnce: 5, waiting: 1000 };
/** Bounded, so that heavy work gets on however busy the server is. */
const MAX_GIVE_WAY_MS = 25;

/** Whose limits a request counts against. */
export const accountOf = ({ claims, ip }: FastifyRequest) => claims?.profileId ?? ip;

/** Once the last byte of the reply has left, or the caller has. */
const endOf = ({ raw }: FastifyReply) => finished(raw).catch(() => undefined);

/** Decides who waits for whom: an account for itself, and heavy requests for quick ones. */
export function createTraffic() {
  const inAccountsTurn = accountQueues(HEAVY_REQUESTS);
  const withAccountsConnection = accountQueues(TRANSACTIONS);
  const quickInHand = new Set<Promise<unknown>>();

  return {
    noteQuick(response: FastifyReply): void {
      const ended = endOf(response);
      quickInHand.add(ended);
      void ended.then(() => quickInHand.delete(ended));
    },

    admitHeavy: (request: FastifyRequest, response: FastifyReply) =>
      new Promise<void>((begin, refuse) => {
        const ended = endOf(response);
        inAccountsTurn(accountOf(request), () => (begin(), ended)).catch(refuse);
      }),

    /** A save takes many turns of the event loop, and would otherwise wait for a step in each. */
    async giveWay(): Promise<void> {
      await setImmediate();
      if (quickInHand.size === 0) return;
      await Promise.race([Promise.all(quickInHand), sleep(MAX_GIVE_WAY_MS)]);
    },

    withConnection: <Result>(request: FastifyRequest, work: () => Promise<Result>) =>
      withAccountsConnection(accountOf(request), work),
  };
}
