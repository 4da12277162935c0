import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { signInApi } from '@tandem/core/api/sign-in';
import { connect } from './client';

type Environment = Record<string, string>;
export type Command = [program: string, ...args: string[]];

export const FROM_SOURCE: Command = [
  process.execPath,
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
  fileURLToPath(new URL('../main.ts', import.meta.url)),
];

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the command line with these settings and none from the caller's environment. */
export function launch(settings: Environment, [program, ...args]: Command = FROM_SOURCE) {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const child = spawn(program, args, { env, cwd: tmpdir() });
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => (printed[name] += text));
  }
  const ended = once(child, 'close').then(() => ({ status: child.exitCode, ...printed }));

  /** The first match in what is printed from `start` on. */
  async function untilPrinted(pattern: RegExp, start = 0): Promise<string[]> {
    for (;;) {
      const match = pattern.exec(printed.stdout.slice(start));
      if (match) return match.slice(1);
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('status' in next) throw new Error(`The server ended: ${next.stderr}`);
    }
  }

  return { child, printed, ended, untilPrinted };
}

/** The real server in a process of its own. With no mail server, it prints its sign-in mails. */
export async function startServerProcess(settings: Environment, command?: Command) {
  const { child, printed, ended, untilPrinted } = launch(settings, command);
  const [port] = await untilPrinted(/ is at \S+:(\d+)\n/);
  const url = `http://127.0.0.1:${port}`;
  const visitor = connect(url);

  /** One at a time: the printed mail does not name its address. */
  async function requestLink(email: string) {
    const start = printed.stdout.length;
    await visitor.call(signInApi.sendLink, { body: { email } });
    const [token = '', code = ''] = await untilPrinted(/#token=(\S+)[^]*?\n(\d+)\n/, start);
    return { token, code };
  }

  return {
    url,
    pid: child.pid,
    printed,
    ...visitor,
    requestLink,

    async signIn(email: string) {
      const { token } = await requestLink(email);
      const { jwt } = await visitor.call(signInApi.verify, { body: { token } });
      return { email, jwt, ...connect(url, jwt) };
    },

    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
