import { StartError } from '../settings';

/** A fault that the reader can mend ends the process with its message and no stack trace. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}

/** Calls `stop` once, then ends whatever still hangs on. Under npm, one Ctrl+C arrives twice: from the terminal and from npm. */
export function onStopSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit())));
  }
}
