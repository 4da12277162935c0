import { afterAll, afterEach } from 'vitest';
import { startStandIn } from './stand-in';

/** One stand-in for a test file. Tests stay apart by signing in pilots of their own. */
export async function standInForSuite(env?: Record<string, string>) {
  const server = await startStandIn(env);
  afterEach(() => {
    server.clock.reset();
    server.faults.clear();
  });
  afterAll(() => server.close());
  return server;
}
