import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { IsoDate } from '@tandem/core/dates';
import type { Framing } from '@tandem/core/documents';
import { damagedPhoto } from '../images';
import type { Job, Outcome } from './jobs';
import { processQueue } from './process-queue';

/** The last in line is still answered within the 15 seconds that the app waits. */
const CAPACITY = 8;
const TIME_LIMIT_MS = 30_000;

function startRecognitionProcess() {
  const isSource = import.meta.url.endsWith('.ts');
  const entry = new URL(`recognition-process.${isSource ? 'ts' : 'js'}`, import.meta.url);
  const typeScriptLoader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return fork(entry, {
    execArgv: isSource ? ['--import', typeScriptLoader()] : [],
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** Reads and straightens photos in another process, so that no other request waits for one. */
export function createPhotoReader() {
  const queue = processQueue<Job, Outcome>({
    start: startRecognitionProcess,
    capacity: CAPACITY,
    timeLimitMs: TIME_LIMIT_MS,
  });

  return {
    async read(image: Buffer, today: IsoDate) {
      const outcome = await queue.run({ kind: 'read', image, today });
      return outcome.kind === 'read' ? outcome : damagedPhoto();
    },

    async straighten(image: Buffer, framing: Framing): Promise<Buffer> {
      const outcome = await queue.run({ kind: 'straighten', image, ...framing });
      return outcome.kind === 'straighten' ? outcome.jpeg : damagedPhoto();
    },

    close: queue.close,
  };
}
