import { expect, test } from 'vitest';
import { profileApi } from '@tandem/core/api/profile';
import { DAY_MS } from '@tandem/core/dates';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();

test('details are tidied as they are saved, and a blank clears one', async () => {
  const { call } = await server.signIn();
  const body = {
    timezone: 'europe/vienna',
    iban: 'si56 1910 0000 0123 438',
    vatId: 'si 50223054',
    defaultPrice: '120,5',
    reviewUrl: 'g.page/r/kobala/review',
    address: { street: ' Trg 1 ', postcode: '5220', city: 'Tolmin', country: 'SI' },
  };
  expect(await call(profileApi.update, { body })).toMatchObject({
    timezone: 'Europe/Vienna',
    iban: 'SI56191000000123438',
    vatId: 'SI50223054',
    defaultPrice: '120.50',
    reviewUrl: 'https://g.page/r/kobala/review',
    address: { street: 'Trg 1' },
  });
  expect(await call(profileApi.update, { body: { vatId: '' } })).toMatchObject({
    vatId: null,
    iban: 'SI56191000000123438',
  });
});

test('each bad field is named, and nothing is saved', async () => {
  const { call } = await server.signIn();
  const body = {
    name: 'Maja',
    iban: 'SI56 0000',
    reviewUrl: 'javascript:alert(1)',
    address: { street: 'Trg 1' },
  };
  const { fields } = await call(profileApi.update, { body }).catch((error) => error);
  expect(Object.keys(fields).sort()).toEqual([
    'address.city',
    'address.postcode',
    'iban',
    'reviewUrl',
  ]);
  expect((await call(profileApi.get)).name).toBe('Ana Kovač');
});

test('a read-only account corrects its profile, and cannot give itself a plan', async () => {
  const { call, email } = await server.signIn();
  server.clock.advance(3 * DAY_MS);
  const never = '2100-01-01T00:00:00Z';
  const plan = {
    planState: 'active',
    trialEndsAt: never,
    paidUntil: never,
    email: 'x@example.com',
  };
  expect((await call(profileApi.update, { body: plan })).planState).toBe('readOnly');
  expect(await call(profileApi.update, { body: { ...plan, name: 'Maja' } })).toMatchObject({
    name: 'Maja',
    email,
    planState: 'readOnly',
  });
});
