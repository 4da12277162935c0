import { spawnSync } from 'node:child_process';
import { startPostgresCluster } from '../apps/server/src/testing/postgres-cluster';

const cluster = await startPostgresCluster();
// Ctrl+C reaches the tests too. This process stays to remove the cluster.
process.on('SIGINT', () => undefined);
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.urlOf('tandem') },
});
await cluster.remove();
process.exitCode = status ?? 1;
