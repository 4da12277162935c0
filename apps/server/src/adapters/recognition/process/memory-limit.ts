import { Worker } from 'node:worker_threads';

const WATCH = `
  const { workerData: limit } = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > limit && process.kill(process.pid, 'SIGKILL'), 50);`;

/**
 * A small file can unpack to gigabytes inside a decoder, where no heap limit applies and no timer
 * fires. So a thread of its own keeps watch.
 */
export function endProcessAbove(bytes: number): void {
  new Worker(WATCH, { eval: true, execArgv: [], workerData: bytes }).unref();
}
