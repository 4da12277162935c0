import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

it('ends a process that fills its memory without ever yielding', () => {
  const script = `
    import { endProcessAbove } from '${new URL('memory-limit.ts', import.meta.url)}';
    endProcessAbove(process.memoryUsage.rss() + 100e6);
    globalThis.held = Buffer.alloc(200e6, 1);
    for (const start = Date.now(); Date.now() - start < 10_000; );`;
  const { signal } = spawnSync(process.execPath, [
    '--import',
    'tsx',
    '--input-type=module',
    '-e',
    script,
  ]);
  expect(signal).toBe('SIGKILL');
});
