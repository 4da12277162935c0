import { fileURLToPath } from 'node:url';

// Both src/ and the bundle in dist/ sit directly under apps/server, so these hold for either.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist');

export const WORKER_FILE = beside(import.meta.url.endsWith('.ts') ? 'worker.ts' : 'worker.js');
