/** Calls `stop` once. Under npm, one Ctrl+C arrives twice: from the terminal and from npm. */
export function onStopSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (stopping ??= stop()));
  }
}
