import { router } from 'expo-router';
import { takeFaults } from '../testing/checks/faults';
import {
  fromServer,
  goTo,
  openApp,
  openSignedIn,
  pass,
  phone,
  server,
  setClock,
  shownLines,
  shows,
} from '../testing';

/** Every `field=value` of an enum in the API's description. */
function enumValues(schema, field = '') {
  if (typeof schema !== 'object' || schema === null) return [];
  return [
    ...(Array.isArray(schema.enum) ? schema.enum.map((value) => `${field}=${value}`) : []),
    ...Object.entries(schema).flatMap(([key, part]) =>
      key === 'properties'
        ? Object.entries(part).flatMap(([name, property]) => enumValues(property, name))
        : enumValues(part, field),
    ),
  ];
}

test("a newer server's enum values blank no list and crash no screen", async () => {
  const { seedSeason } = await fromServer('demo/season');
  const { pilot, admin, operatorId } = await (server.season ??= seedSeason(server, 2));
  setClock(server.clock.now());

  const get = async (user, path) => (await user.send('GET', `/api${path}`)).json();
  const known = new Set(enumValues(await get(pilot, '/openapi.json')));
  // The role stays, since it decides which screens there are to open.
  const fromLater = (field, value) =>
    field !== 'role' && typeof value === 'string' && known.has(`${field}=${value}`)
      ? `later-${value}`
      : value;
  phone.network.rewriteReply = (_call, json) => JSON.parse(JSON.stringify(json), fromLater);

  async function faultsAt(address, expected) {
    await goTo(address);
    const lines = shownLines();
    const faults = [
      ...lines.filter((line) => /undefined|NaN|did not load|No connection|hit a fault/.test(line)),
      ...(shows(expected) ? [] : [`Nothing shows ${expected}`]),
      ...takeFaults().map((fault) => fault.slice(0, 300)),
    ];
    if (shows('The app hit a fault')) await openApp();
    else router.back();
    await pass(1500);
    return faults.map((fault) => `${address}: ${fault}`);
  }

  const faults = [];
  for (const [user, lists] of [
    [
      pilot,
      {
        flights: 'passengerName',
        documents: 'number',
        equipment: 'model',
        invoices: 'recipientName',
      },
    ],
    [admin, { shifts: 'siteName', reservations: 'name', operators: 'name' }],
  ]) {
    await openSignedIn('/', user);
    for (const [resource, field] of Object.entries(lists)) {
      const query =
        resource === 'reservations'
          ? `?operatorId=${operatorId}&from=${server.clock.now().toISOString().slice(0, 10)}`
          : '';
      const { items } = await get(user, `/${resource}${query}`);
      const first = items.find(({ ownerId = user.id }) => ownerId === user.id);
      const expected = new RegExp(first[field].replace(/\W/g, '.'));
      faults.push(
        ...(await faultsAt(resource === 'flights' ? '/logbook' : `/${resource}`, expected)),
      );
      faults.push(...(await faultsAt(`/${resource}/${first.id}`, expected)));
    }
    for (const address of ['/statistics', '/roster', '/settings', '/plan', '/reviews']) {
      faults.push(...(await faultsAt(address, /./)));
    }
  }
  expect(faults).toEqual([]);
});
