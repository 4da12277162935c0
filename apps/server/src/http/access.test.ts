import { unzipSync } from 'fflate';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { profileApi } from '@tandem/core/api/profile';
import { profiles } from '../modules/profile';
import { COMPANY_RULES } from '../testing/access/company-rules';
import { INVOICE_RULES } from '../testing/access/invoice-rules';
import { PERSONAL_RULES } from '../testing/access/personal-rules';
import { startRehearsal } from '../testing/access/rehearsal';
import { CALLERS } from '../testing/access/rights';
import { MARKS, seedScene } from '../testing/access/scene';
import { standInForSuite } from '../testing/suite';
import { startWeatherSource } from '../testing/weather-source';

const RULES = [...PERSONAL_RULES, ...INVOICE_RULES, ...COMPANY_RULES];

const MAY_SEE = {
  pilot: [MARKS.pilot, MARKS.members],
  admin: [MARKS.admin, MARKS.members],
};

const weather = await startWeatherSource();
afterAll(() => weather.close());
const server = await standInForSuite({ TEST_BILLING: 'true', WEATHER_URL: weather.url });
const scene = await seedScene(server);

function textOf(answer, { download }) {
  if (!(answer instanceof Uint8Array)) return JSON.stringify([answer]);
  const files = download === 'application/zip' ? Object.values(unzipSync(answer)) : [answer];
  return Buffer.concat(files).toString();
}

/** Gives the outcome of a call, and the marks that its answer shows. */
async function attempt(caller, endpoint, input) {
  const { status, answer } = await caller.call(endpoint, input).then(
    (reply) => ({ status: 'allowed', answer: reply }),
    ({ status, message, fields }) => ({ status, answer: { message, fields } }),
  );
  const text = textOf(answer, endpoint);
  return { status, shown: Object.values(MARKS).filter((mark) => text.includes(mark)) };
}

async function rehearse({ plansEnded = false } = {}) {
  const trialEndsAt = plansEnded ? '2020-01-01T00:00:00Z' : '2199-01-01T00:00:00Z';
  await server.seed((db) => db.update(profiles).set({ trialEndsAt }));
  const rehearsal = await startRehearsal(server);
  onTestFinished(rehearsal.end);
  return rehearsal;
}

test('every route in the OpenAPI document has a rule', async () => {
  const { paths } = await (await server.send('GET', '/api/openapi.json')).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const ruled = RULES.map(
    ({ endpoint }) => `${endpoint.method} /api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`,
  );

  expect([...new Set(ruled)].sort()).toEqual(documented.sort());
});

test('a rehearsal notices a change, and undoes it', async () => {
  const { run } = await rehearse();
  const { pilot } = scene.callers;

  const write = await run(() => pilot.call(profileApi.update, { body: { name: 'Changed' } }));
  const read = await run(() => pilot.call(profileApi.get));

  expect(write).toMatchObject({ name: 'Changed', changed: true });
  expect(read).toMatchObject({ name: 'Ana Kovač', changed: false });
});

test.each(CALLERS)('every route gives this caller its rights and no more: %s', async (kind) => {
  const { run } = await rehearse({ plansEnded: kind === 'readOnly' });
  const seen = new Set();

  for (const { name, endpoint, rights, input } of RULES) {
    const who = kind === 'readOnly' ? rights.holder : kind;
    const due = rights[kind];
    const { status, changed, shown } = await run(() =>
      attempt(scene.callers[who], endpoint, input(scene)),
    );

    const seesAs = (who === rights.holder && rights.becomes) || who;
    const maySee = (status === 'allowed' && MAY_SEE[seesAs]) || [];
    const leaked = shown.filter((mark) => !maySee.includes(mark));
    expect.soft({ status, changed, leaked }, name).toEqual({
      status: due === 'ignored' ? 'allowed' : due,
      changed: due === 'allowed' ? changed : false,
      leaked: [],
    });
    shown.forEach((mark) => seen.add(mark));
  }

  // The marks do reach those who may see them, so their absence elsewhere means something.
  expect([...seen]).toEqual(expect.arrayContaining(MAY_SEE[kind] ?? []));
});
