import envPaths from 'env-paths';
import { z } from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(8080),
  DATA_DIR: z.string().default(envPaths('tandem-logbook', { suffix: '' }).data),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' })
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  WEATHER_URL: webAddress.optional(),
  SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  PUBLIC_URL: webAddress.optional(),
  TEST_BILLING: z.stringbool('must be 1 or 0').default(false),
  TRUST_PROXY: z.string().optional(),
});

export type Settings = z.output<typeof environment>;

/** A fault that whoever starts the server can mend. Its message is all that they need to see. */
export class StartError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    throw new StartError(error.issues.map((i) => `${i.path.join('.')} ${i.message}`).join('\n'));
  }
  return data;
}
