import type { ChildProcess, Serializable } from 'node:child_process';
import { once } from 'node:events';
import { ApiError } from '@tandem/core/api/errors';
import pLimit from 'p-limit';

interface Options {
  /** Starts a process that answers each message with one message. */
  start: () => ChildProcess;
  /** How many jobs may be in hand at once, the running one included. */
  capacity: number;
  timeLimitMs: number;
}

function answerFrom<Outcome>(child: ChildProcess, job: Serializable, timeLimitMs: number) {
  return new Promise<Outcome>((resolve, reject) => {
    const timer = setTimeout(fail, timeLimitMs);
    function stopListening() {
      clearTimeout(timer);
      child.off('message', succeed).off('exit', fail);
    }
    function succeed(outcome: Outcome) {
      stopListening();
      resolve(outcome);
    }
    function fail() {
      stopListening();
      reject(new ApiError('readerFailed'));
    }
    child.on('message', succeed).on('exit', fail);
    child.send(job, (error) => error && fail());
  });
}

/** Runs jobs one by one in a child process, which starts on demand and is replaced if it fails. */
export function processQueue<Job extends Serializable, Outcome>(options: Options) {
  let child: ChildProcess | undefined;
  const oneAtATime = pLimit(1);
  let inHand = 0;
  let isClosed = false;

  function runningChild(): ChildProcess {
    if (child) return child;
    const started = options.start();
    const forget = () => {
      if (child === started) child = undefined;
    };
    return (child = started.on('exit', forget).on('error', forget));
  }

  async function stopChild(): Promise<void> {
    const stopping = child;
    child = undefined;
    if (stopping?.kill('SIGKILL')) await once(stopping, 'exit');
  }

  async function runNow(job: Job): Promise<Outcome> {
    if (isClosed) throw new ApiError('readerFailed');
    try {
      return await answerFrom<Outcome>(runningChild(), job, options.timeLimitMs);
    } catch (error) {
      await stopChild();
      throw error;
    }
  }

  return {
    async run(job: Job): Promise<Outcome> {
      if (inHand >= options.capacity) throw new ApiError('readerBusy');
      inHand++;
      return oneAtATime(() => runNow(job)).finally(() => inHand--);
    },

    close(): Promise<void> {
      isClosed = true;
      return stopChild();
    },
  };
}
