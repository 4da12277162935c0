export interface Clock {
  now(): Date;
  /** Returns what cancels it. */
  after(milliseconds: number, work: () => void): () => void;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Work that runs one pass at a time, and after a failure runs again, waiting twice as long. */
export function retryingJob(work: () => Promise<void>, clock: Clock) {
  let lastPass = Promise.resolve();
  let nextPass: Promise<void> | undefined;
  let cancelWait: (() => void) | undefined;
  let failures = 0;
  let stopped = false;

  async function pass() {
    nextPass = undefined;
    cancelWait?.();
    cancelWait = undefined;
    if (stopped) return;
    await work().then(() => void (failures = 0), waitAndRetry);
  }

  function waitAndRetry() {
    if (stopped) return;
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    cancelWait = clock.after(wait, () => void run());
  }

  /** Settles when a pass that began after this call has ended, however it ended. */
  function run(): Promise<void> {
    if (!nextPass) lastPass = nextPass = lastPass.then(pass);
    return nextPass;
  }

  return {
    run,
    runUnlessWaiting: () => (cancelWait ? Promise.resolve() : run()),
    stop() {
      stopped = true;
      cancelWait?.();
    },
  };
}
