import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

const output = (program: string, ...args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(output('id', flag, 'postgres'));
  return { uid: id('-u'), gid: id('-g') };
}

/** Enough to make a database for each test file, and no superuser. */
const TEST_ROLE = 'create role tandem login createdb createrole';

/** A throwaway PostgreSQL server on loopback, set up by a script that makes the role `tandem`. */
export async function startPostgresCluster(setUp = TEST_ROLE) {
  const programs = output('pg_config', '--bindir');
  const folder = await mkdtemp(join(tmpdir(), 'tandem-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  const owner = clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), args, { ...owner, cwd: folder });
  const control = (...args: string[]) => run('pg_ctl', '-D', data, '-l', 'log', '-w', ...args);
  const start = () => control('start', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -N 200`);
  const stop = (mode: 'fast' | 'immediate') => control('stop', '-m', mode);
  const urlOf = (user: string, database = 'postgres') =>
    `postgres://${user}@127.0.0.1:${port}/${database}`;

  await run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  const psql = run('psql', '-v', 'ON_ERROR_STOP=1', urlOf('postgres'));
  psql.child.stdin?.end(setUp);
  await psql;

  return {
    folder,
    urlOf,
    run,
    start,
    stop,
    remove: () => stop('immediate').finally(() => rm(folder, { recursive: true })),
  };
}
