import assert from 'node:assert/strict';
import { ApiError, type ErrorCode } from '@tandem/core/api/errors';
import { signInApi } from '@tandem/core/api/sign-in';
import type { StandIn } from '../../stand-in';
import { createPhone, GOOD_SIGNAL, NO_SIGNAL, type Network, type Phone } from '../phone';
import { documentWork } from './documents';
import { flightWork } from './flights';
import { dice, type Action, type Tally } from './run';

export { emptyTally } from './run';

const STEPS = 40;
const FAILURES: ErrorCode[] = [
  'offline',
  'timeout',
  'badReply',
  'serverFault',
  'unavailable',
  'tooManyRequests',
];

/**
 * One pilot's two phones keep flights and documents on a bad network, and are killed and signed
 * out at random. Throws unless both then agree with the server, and it with what the pilot did.
 */
export async function simulateTwoPhones(server: StandIn, seed: number, tally: Tally) {
  const { below, percent, pick } = dice(seed);
  const observer = await server.signIn();
  const signIn = () => server.signIn({ email: observer.email });
  const phones = [createPhone(server, await signIn()), createPhone(server, await signIn())];
  const run = { below, percent, pick, tally, phones, observer };
  const [flights, documents] = [flightWork(run), documentWork(run)];

  const badSignal =
    (phone: Phone): Network =>
    async (pass) => {
      if (percent(15)) {
        tally.errors++;
        throw new ApiError(pick(FAILURES) ?? 'offline');
      }
      const [losesReply, dies] = [percent(20), percent(3)];
      const reply = await pass();
      // A call may still be under way when the run calms down.
      if (dies && phone.network !== GOOD_SIGNAL) phone.kill();
      if (!losesReply) return reply;
      tally.lostReplies++;
      throw new ApiError('timeout');
    };

  /** The server ends the sign-in; the app meets the 401, drops its cache, and signs in again. */
  async function signOut(phone: Phone) {
    await phone.pilot.call(signInApi.signOut);
    await phone.sync.refresh();
    await phone.sync.stop();
    for (const name of phone.stored.keys())
      if (name.startsWith('cache/')) phone.stored.delete(name);
    phone.pilot = await signIn();
    tally.signOuts++;
    await phone.restart();
  }

  const actions: Action[] = [
    ...flights.actions,
    ...documents.actions,
    [6, (phone) => phone.sync.refresh()],
    [4, (phone) => (phone.network = percent(50) ? NO_SIGNAL : badSignal(phone))],
    [1, (phone) => phone.kill()],
    [1, signOut],
  ];
  const weighted = actions.flatMap(([weight, act]) => Array<typeof act>(weight).fill(act));

  for (const phone of phones) {
    phone.network = badSignal(phone);
    phone.beforeStoring = () => void (percent(2) && phone.kill());
  }
  for (let step = 0; step < STEPS; step++) {
    const phone = pick(phones) as Phone;
    while (phone.isKilled()) {
      tally.restarts++;
      await phone.restart();
    }
    await pick(weighted)?.(phone);
    // Half the time the pilot is quicker than the sync, and acts while a call is under way.
    if (percent(50)) await phone.sync.send();
  }

  for (const phone of phones) {
    await phone.sync.send();
    Object.assign(phone, { network: GOOD_SIGNAL, beforeStoring: () => undefined });
    if (phone.isKilled()) await phone.restart();
    await phone.sync.send();
  }
  for (const phone of phones) await documents.discardRefusedMedicals(phone);
  for (const phone of phones) {
    await phone.sync.refresh();
    await phone.sync.stop();
    assert.ifError(phone.sync.state().failure);
    assert.deepEqual(phone.sync.state().writes, [], 'a write is stuck');
  }
  await flights.check();
  await documents.check();
}
