import { z } from 'zod';
import { findTimezone } from './zones';

const inOurEra = (text: string) => text >= '1900' && text < '2200';

export const isoDate = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine(inOurEra, 'Check the year');

export const clockTime = z
  .string('Choose a time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d(:00)?$/, 'Choose a time')
  .overwrite((time) => time.slice(0, 5));

/** Takes any offset and gives UTC. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .refine(inOurEra, 'Check the year')
  .transform((text) => new Date(text).toISOString());

export const timezone = z
  .string('Choose a timezone')
  .trim()
  .overwrite((name) => findTimezone(name) ?? name)
  .refine(findTimezone, 'Choose a timezone such as Europe/Ljubljana');
