import * as SMS from 'expo-sms';
import { ExplainedError } from '../explained-error';

/** Opens a text for the user to send. False only when they cancel, which Android never tells. */
export async function composeText(number: string, message: string) {
  if (!(await SMS.isAvailableAsync())) {
    throw new ExplainedError('This device cannot send text messages');
  }
  const { result } = await SMS.sendSMSAsync([number], message);
  return result !== 'cancelled';
}
