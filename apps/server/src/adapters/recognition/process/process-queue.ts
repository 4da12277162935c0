import type { ChildProcess, Serializable } from 'node:child_process';
import { once } from 'node:events';
import { ApiError } from '@tandem/core/api/errors';
import pLimit from 'p-limit';

interface Options {
  /** Starts a process that answers each message with one message. */
  start: () => ChildProcess;
  /** How many jobs may be in hand at once, the running one included. */
  capacity: number;
  capacityPerAccount: number;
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
export function processQueue(options: Options) {
  let child: ChildProcess | undefined;
  const oneAtATime = pLimit(1);
  /** The account of each job in hand. */
  const inHand: string[] = [];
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

  async function runNow<Outcome>(job: Serializable): Promise<Outcome> {
    if (isClosed) throw new ApiError('readerFailed');
    try {
      return await answerFrom<Outcome>(runningChild(), job, options.timeLimitMs);
    } catch (error) {
      await stopChild();
      throw error;
    }
  }

  return {
    async run<Outcome>(accountId: string, job: Serializable): Promise<Outcome> {
      const own = inHand.filter((id) => id === accountId);
      if (inHand.length >= options.capacity || own.length >= options.capacityPerAccount) {
        throw new ApiError('readerBusy');
      }
      inHand.push(accountId);
      return oneAtATime(() => runNow<Outcome>(job)).finally(() => inHand.shift());
    },

    close(): Promise<void> {
      isClosed = true;
      return stopChild();
    },
  };
}
