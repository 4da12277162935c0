import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { signInApi } from '@tandem/core/api/sign-in';
import { readSettings } from '../settings';
import { standInForSuite } from '../testing/suite';
import { createMailer } from './mail';

const inbox = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('full') ? new Error(`Mailbox of ${address} is full`) : undefined),
  onData: async (stream, _session, done) => {
    inbox.push(await simpleParser(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const server = await standInForSuite({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'logbook@example.com',
});

test('the link arrives over SMTP and signs in', async () => {
  await server.call(signInApi.sendLink, { body: { email: 'ana@example.com' } });
  const [{ from, to, text }] = inbox;
  expect([from.text, to.text]).toEqual(['logbook@example.com', 'ana@example.com']);
  const [, token] = text.match(/\/sign-in#token=(\S+)/);
  expect(await server.call(signInApi.verify, { body: { token } })).toHaveProperty('jwt');
});

test('a refused mail is reported, and logged without the address', async () => {
  const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const sending = server.call(signInApi.sendLink, { body: { email: 'full@example.com' } });
  await expect(sending).rejects.toMatchObject({ code: 'mailFailed' });
  const logged = log.mock.calls.join();
  log.mockRestore();
  expect(logged).toContain('POST /api/auth/link');
  expect(logged).not.toContain('full@example.com');
});

test('without SMTP the mail goes to standard output', async () => {
  const output = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  await createMailer(readSettings({})).send({
    to: 'ana@example.com',
    subject: 'Sign in',
    text: '12345678',
  });
  const printed = output.mock.calls.join();
  output.mockRestore();
  expect(printed).toContain('12345678');
});
