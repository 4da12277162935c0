import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { takeFaults } from './testing/checks/faults';
import {
  fromServer,
  goOffline,
  openApp,
  openSignedIn,
  pass,
  phone,
  pressEveryControl,
  ROUTES_FOLDER,
  server,
  setClock,
  shownLines,
  shows,
} from './testing';

// Read from the router's folder, so that a new screen is checked without being listed here.
const routes = readdirSync(ROUTES_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(.*?\)\/|\/?(index)?\.tsx$/g, '')}`)
  .sort();

const FOR_ADMINS = /^\/(operators|reservations|roster|shifts\/|invoices\/received)/;

async function faultsOnScreen() {
  const faults = (await pressEveryControl()).map((name) => `"${name}" does not show a press`);
  if (shows('The app hit a fault')) faults.push('It crashed');
  if (shownLines().length === 0) faults.push('It is blank');
  if (screen.queryAllByLabelText('Loading').length > 0) faults.push('It never stops loading');
  return [...faults, ...takeFaults()];
}

/** Opens each address in turn, and gives what is wrong with each. */
async function sweep(addresses) {
  const found = {};
  for (const address of addresses) {
    router.replace(address);
    await pass(2000);
    const faults = await faultsOnScreen();
    if (faults.length > 0) found[address] = faults;
    if (shows('The app hit a fault')) await openApp();
  }
  return found;
}

/** `/invoices/[id]` opens the first row of `GET /api/invoices`. */
async function addressOf(route, user, operatorId) {
  const [, resource] = route.split('/');
  const byQuery = route === '/documents/show';
  if (!route.includes('[id]') && !byQuery) return route;
  const query = resource === 'reservations' ? `?operatorId=${operatorId}` : '';
  const { items } = await (await user.send('GET', `/api/${resource}${query}`)).json();
  const { id } = items.find(({ status, imageRef }) => status !== 'draft' && imageRef !== null);
  return byQuery ? `${route}?id=${id}` : route.replace('[id]', id);
}

test('every route opens for a new pilot, who has nothing to show', async () => {
  await openSignedIn();
  expect(await sweep(routes.map((route) => route.replace('[id]', crypto.randomUUID())))).toEqual(
    {},
  );
});

test('every route opens on a full season', async () => {
  const { seedSeason } = await fromServer('demo/season');
  // The sample crew can be founded only once on a server.
  const crew = await (server.season ??= seedSeason(server, 2));
  setClock(server.clock.now());
  phone.notifications.permission.status = 'granted';

  const found = {};
  for (const user of [crew.pilot, crew.admin]) {
    const theirs = routes.filter((route) => FOR_ADMINS.test(route) === (user === crew.admin));
    const addresses = await Promise.all(theirs.map((one) => addressOf(one, user, crew.operatorId)));
    await openSignedIn('/', user);
    Object.assign(found, await sweep(addresses));
  }
  expect(found).toEqual({});
});

test('the screens before Today open, with no signal too', async () => {
  await openApp();
  await goOffline();
  expect(await sweep(['/sign-in', '/sign-in?token=from-the-mail'])).toEqual({});

  phone.network.online = true;
  await openSignedIn('/', await server.signIn({ name: '' }));
  expect(await faultsOnScreen()).toEqual([]);
});
