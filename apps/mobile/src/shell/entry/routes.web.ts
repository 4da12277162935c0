import { type ComponentType, lazy } from 'react';
import files from '../../../generated/route-files.json';

// Sign-in and Today show from the first script. Every other screen is in a second one, which is
// fetched at once and not on demand, so that none waits for a signal that has gone since.

type Routes = ReturnType<typeof require.context>;

const first = require.context('../../../app', true, /(_layout|sign-in|onboarding|\)\/index)\.tsx$/);

const RETRY_MS = 2000;

/** On a first visit the signal can go between the two scripts. */
async function loadAll(): Promise<Routes> {
  try {
    return (await import('./all-routes.web')).allRoutes;
  } catch {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return loadAll();
  }
}

let all: Routes | undefined;
const loading = loadAll().then((routes) => (all = routes));

function routeOf(file: string): unknown {
  if (first.keys().includes(file)) return first(file);
  if (all) return all(file);
  return { default: lazy(async () => (await loading)<{ default: ComponentType }>(file)) };
}

export const routes = Object.assign(routeOf, first, { keys: () => files }) as Routes;
