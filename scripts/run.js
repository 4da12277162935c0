import { buildAppIfChanged } from './build-app.js';
import { buildServer } from './build-server.js';
import { inCheckout, installIfNeeded, npm, ROOT } from './checkout.js';

const [task] = process.argv.splice(2, 1);
const args = process.argv.slice(2);

async function build() {
  installIfNeeded();
  await buildAppIfChanged();
  await buildServer();
}

/** npm passes a stop signal only to its shell, which may end without passing it on. */
function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || process.kill(process.pid), 100).unref();
}

/** In this process, so that a signal reaches the server. It reads the remaining arguments. */
async function serve() {
  process.env.DATA_DIR ||= inCheckout('.data');
  await import('../apps/server/dist/main.js');
}

const tasks = {
  build,

  /** npm calls this to pack, to install from git, and after every install in a checkout. */
  async prepare() {
    const { npm_command, npm_config_local_prefix, npm_config_global } = process.env;
    const isPacking = ['pack', 'publish'].includes(npm_command) || npm_config_global === 'true';
    if (isPacking || npm_config_local_prefix !== ROOT) await build();
  },

  async start() {
    stopWithParent();
    await build();
    process.env.TEST_BILLING ||= '1';
    await serve();
  },

  async server() {
    stopWithParent();
    installIfNeeded();
    await buildServer();
    await serve();
  },

  async demo() {
    stopWithParent();
    installIfNeeded();
    await buildAppIfChanged();
    (await import('tsx/esm/api')).register();
    await import('../apps/server/src/demo/main.ts');
  },

  phone() {
    installIfNeeded();
    npm(['start', '--workspace', '@tandem/mobile', '--', ...args]);
  },

  test() {
    installIfNeeded();
    npm(['run', 'test:node']);
    npm(['run', 'test:app']);
  },

  'test-phone'() {
    installIfNeeded();
    npm(['run', 'test:phone', '--workspace', '@tandem/mobile', '--', ...args]);
  },
};

await tasks[task]();
