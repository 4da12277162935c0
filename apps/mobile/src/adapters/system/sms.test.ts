import * as SMS from 'expo-sms';
import { composeText } from './sms';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

test.each([
  ['sent', true],
  ['unknown', true],
  ['cancelled', false],
])('a text goes to one number, and "%s" counts as sent: %s', async (result, counts) => {
  SMS.isAvailableAsync.mockResolvedValue(true);
  SMS.sendSMSAsync.mockResolvedValue({ result });
  expect(await composeText('+38641123456', 'Hvala!')).toBe(counts);
  expect(SMS.sendSMSAsync.mock.calls).toEqual([[['+38641123456'], 'Hvala!']]);
});

test('a device without texting says so, and opens nothing', async () => {
  SMS.isAvailableAsync.mockResolvedValue(false);
  await expect(composeText('+38641123456', 'Hvala!')).rejects.toThrow('cannot send text');
  expect(SMS.sendSMSAsync).not.toHaveBeenCalled();
});
