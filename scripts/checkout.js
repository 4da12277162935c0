import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// Every script runs on a fresh clone, so it imports no package before `installIfNeeded`.

export const ROOT = resolve(fileURLToPath(new URL('..', import.meta.url)));

export const inCheckout = (path) => join(ROOT, path);

export const report = (message) => process.stderr.write(`${message}\n`);

/** Runs the npm that started this script, which needs no shell. Ends the script if it fails. */
export function npm(args, { env, stdout = 'inherit' } = {}) {
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd: ROOT,
    stdio: ['inherit', stdout, 'inherit'],
    env: { ...process.env, npm_config_global: 'false', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

const changedAt = (path) => statSync(inCheckout(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

export function installIfNeeded() {
  // npm writes this file last, so an interrupted install is repeated.
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  report('Installing dependencies…');
  npm(['install', '--no-save', '--include=dev', '--no-audit', '--no-fund'], {
    stdout: process.stderr,
  });
}
