import { act } from '@testing-library/react-native';
import { inspectScreen } from './checks/screen';
import { activity, isWorking, someWorkDone } from './native/work';
import { outside, server } from './outside';

// The phone's timers are fake, and move only while no real work is under way. So a slow computer
// never makes a call time out or a toast go early, and nobody waits for a pause to pass.

const STEP_MS = 50;
const BETWEEN_ACTIONS_MS = 600;
const MOST_STEPS = 200;

let driven = 0;

export function tick(milliseconds) {
  server.clock.advance(milliseconds);
  jest.advanceTimersByTime(milliseconds);
}

const turn = () => act(() => new Promise((resolve) => setImmediate(resolve)));

/** Lets calls finish and React draw, until nothing more happens without time passing. */
async function rest() {
  let seen;
  while (seen !== activity.count || isWorking()) {
    seen = activity.count;
    await someWorkDone();
    await turn();
    tick(1);
    await turn();
  }
}

/** Lets this much time pass on the phone and the server, with all that the app does in it. */
export async function pass(milliseconds) {
  const end = Date.now() + milliseconds;
  const step = Math.max(STEP_MS, Math.ceil(milliseconds / MOST_STEPS));
  driven++;
  try {
    await rest();
    while (Date.now() < end) {
      tick(Math.min(step, end - Date.now()));
      await rest();
    }
  } finally {
    driven--;
  }
  inspectScreen();
}

/** Waits as a person does between two actions. Every action ends with this. */
export const settle = () => pass(BETWEEN_ACTIONS_MS);

/** Sets both clocks, and fires no timer. */
export function setClock(moment) {
  jest.setSystemTime(new Date(moment));
  server.clock.set(moment);
}

/** Keeps time moving under `findBy` and `waitFor`. Returns its own undo. */
export function keepTicking() {
  const timer = outside.setInterval(() => driven || isWorking() || tick(STEP_MS), STEP_MS);
  return () => outside.clearInterval(timer);
}
