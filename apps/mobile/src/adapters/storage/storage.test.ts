import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountStorage } from './storage';

test("one account never reads or clears another's entries", async () => {
  await accountStorage('ana', 'queue/1').write('hers');
  await accountStorage('ana', 'cache/sites').write([]);
  await accountStorage('anabel', 'queue/1').write('theirs');

  expect(await accountStorage('ana', 'queue/').names()).toEqual(['1']);
  await accountStorage('ana', '').removeAll();
  expect(await accountStorage('ana', '').names()).toEqual([]);
  expect(await accountStorage('anabel', 'queue/1').read()).toBe('theirs');
});

test('a value comes through every upgrade since its version, and a later one is left alone', async () => {
  const upgrades = [(price) => ({ price }), (draft) => ({ ...draft, fee: '' })];
  await accountStorage('ana', 'first').write('85');
  await accountStorage('ana', 'second', upgrades.slice(0, 1)).write({ price: '90' });

  expect(await accountStorage('ana', 'first', upgrades).read()).toEqual({ price: '85', fee: '' });
  expect(await accountStorage('ana', 'second', upgrades).read()).toEqual({ price: '90', fee: '' });
  expect(await accountStorage('ana', 'second').read()).toBeUndefined();
});

test('on a full device cached answers give way to the outbox, and never the other way', async () => {
  const fullOnce = () =>
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('full'));
  await accountStorage('eva', 'queue/1').write('flight');
  await accountStorage('eva', 'cache/query-roster').write('roster');

  fullOnce();
  await expect(accountStorage('eva', 'cache/query-invoice').write('invoice')).rejects.toThrow(
    'no storage left',
  );
  expect(await accountStorage('eva', '').names()).toEqual(['queue/1', 'cache/query-roster']);

  fullOnce();
  await accountStorage('eva', 'queue/2').write('flight');
  expect(await accountStorage('eva', '').names()).toEqual(['queue/1', 'queue/2']);
});
