import { fileURLToPath } from 'node:url';

// Both src/ and the bundle in dist/ sit directly under apps/server, so these hold for either.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist');

const entry = (name: string) => beside(`${name}.${import.meta.url.endsWith('.ts') ? 'ts' : 'js'}`);

export const WORKER_FILE = entry('worker');
export const DATABASE_THREAD_FILE = entry('database-thread');
