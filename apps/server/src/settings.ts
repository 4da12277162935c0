import { BlockList, isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
  .transform((url) => url.replace(/\/+$/, ''));

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z.object({
  HOST: z.string().default('127.0.0.1').describe('The address to listen on (127.0.0.1)'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be from 0 to 65535')
    .transform(Number)
    .default(8080)
    .describe('The port to listen on (8080)'),
  DATA_DIR: z
    .string()
    .transform((folder) => resolve(folder))
    .default(envPaths('tandem-logbook', { suffix: '' }).data)
    .describe('The folder of the embedded database and the generated secret'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
    .optional()
    .describe('PostgreSQL, in place of the embedded database'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
    .optional()
    .describe('The mail server. Without it, sign-in links are printed'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an e-mail address')
    .optional()
    .describe('The sender of mails'),
  WEATHER_URL: webAddress.optional().describe('An Open-Meteo server of your own'),
  SECRET: z
    .string()
    .min(32, 'must have at least 32 characters')
    .optional()
    .describe('Signs tokens and encrypts scans. Without it, one is generated'),
  PUBLIC_URL: webAddress
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
    .optional()
    .describe('Where users reach this server'),
  TEST_BILLING: z
    .stringbool('must be 1 or 0')
    .default(false)
    .describe('1 accepts test purchases of the plan'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((proxy) => proxyAddress.safeParse(proxy.trim()).success),
      "must be the proxy's IP address, such as 127.0.0.1",
    )
    .optional()
    .describe('The IP addresses of reverse proxies, with commas between'),
});

export type Settings = z.output<typeof environment>;

export const SETTINGS_HELP = Object.entries(environment.shape)
  .map(([name, { description }]) => `  ${name.padEnd(14)}${description}`)
  .join('\n');

/** A fault that whoever starts the server can mend. Its message is all that they need to see. */
export class StartError extends Error {}

const privateNetworks = new BlockList();
privateNetworks.addSubnet('10.0.0.0', 8);
privateNetworks.addSubnet('127.0.0.0', 8);
privateNetworks.addSubnet('172.16.0.0', 12);
privateNetworks.addSubnet('192.168.0.0', 16);
privateNetworks.addSubnet('fc00::', 7, 'ipv6');
privateNetworks.addAddress('::1', 'ipv6');

function isPrivate(url: string): boolean {
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  const version = isIP(host);
  return version
    ? privateNetworks.check(host, version === 6 ? 'ipv6' : 'ipv4')
    : /(^|\.)localhost$|\.local$/.test(host);
}

/** The defaults suit one person on one computer, and are unsafe for the public. */
function hostingProblems(settings: Settings): string[] {
  if (!settings.PUBLIC_URL || isPrivate(settings.PUBLIC_URL)) return [];
  return [
    ...(['DATABASE_URL', 'SMTP_URL', 'SECRET'] as const)
      .filter((name) => !settings[name])
      .map((name) => `${name} must be set`),
    ...(settings.TEST_BILLING ? ['TEST_BILLING must be 0'] : []),
  ].map((problem) => `${problem} when PUBLIC_URL is a public address`);
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  const problems = error
    ? error.issues.map(({ path, message }) => `${path.join('.')} ${message}`)
    : hostingProblems(data);
  if (!data || problems.length > 0) throw new StartError(problems.join('\n'));
  return data;
}
