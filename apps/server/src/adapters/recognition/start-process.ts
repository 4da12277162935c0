import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

/** Starts one of the reader's processes, whose entry lies beside this file in source and build alike. */
export function startProcess(name: 'recognition-process' | 'model-process') {
  const isSource = import.meta.url.endsWith('.ts');
  const typeScriptLoader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return fork(new URL(`${name}.${isSource ? 'ts' : 'js'}`, import.meta.url), {
    execArgv: isSource ? ['--import', typeScriptLoader()] : [],
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}
