import { formatDate, isoDate } from '@tandem/core/dates';
import { email } from '@tandem/core/fields';
import { openDatabase } from '../adapters/database/connection';
import { setPlanEnd } from '../modules/plan';
import { readSettings, StartError } from '../settings';

export async function setPlan(typedAddress: string, typedDate: string): Promise<void> {
  const address = email.safeParse(typedAddress).data;
  if (!address) throw new StartError(`${typedAddress} is not an e-mail address.`);
  const until = isoDate.safeParse(typedDate).data;
  if (!until) throw new StartError('--until must be a date written as YYYY-MM-DD.');

  const database = await openDatabase(readSettings(process.env));
  const hasAccount = await setPlanEnd(database, address, until).finally(database.close);
  if (!hasAccount) throw new StartError(`No account has the address ${address}. Sign in first.`);
  process.stdout.write(`The plan of ${address} runs through ${formatDate(until)}.\n`);
}
