import { expect, test } from 'vitest';
import { readSettings } from './settings';

const HOSTED = {
  PUBLIC_URL: 'https://logbook.example.com',
  DATABASE_URL: 'postgres://tandem@localhost/tandem',
  SMTP_URL: 'smtps://localhost',
  SECRET: 's'.repeat(32),
};

test('with nothing set, the server is private and has no outside service', () => {
  expect(readSettings({ SMTP_URL: '' })).toEqual({
    HOST: '127.0.0.1',
    PORT: 8080,
    DATA_DIR: expect.stringContaining('tandem-logbook'),
    TEST_BILLING: false,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['DATABASE_URL', 'mysql://localhost/tandem'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Tandem Logbook'],
  ['WEATHER_URL', 'localhost:8081'],
  ['SECRET', 'short'],
  ['PUBLIC_URL', 'logbook.example.com'],
  ['PUBLIC_URL', 'http://localhost/logbook'],
  ['TEST_BILLING', 'perhaps'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must [^\\n]+$`));
});

test('a public address needs PostgreSQL, mail and a secret, and takes no test purchases', () => {
  expect(() => readSettings({ PUBLIC_URL: HOSTED.PUBLIC_URL, TEST_BILLING: '1' })).toThrow(
    /^DATABASE_URL must be set.*\nSMTP_URL must be set.*\nSECRET must be set.*\nTEST_BILLING must be 0/,
  );
  expect(readSettings({ ...HOSTED, PUBLIC_URL: `${HOSTED.PUBLIC_URL}/` })).toMatchObject(HOSTED);
});

test.each(['localhost', '127.0.0.1', '[::1]', '10.1.2.3', '172.31.0.1', '192.168.1.20', 'a.local'])(
  '%s is private',
  (host) => {
    const PUBLIC_URL = `http://${host}:8080`;
    expect(readSettings({ PUBLIC_URL, TEST_BILLING: '1' })).toMatchObject({ PUBLIC_URL });
  },
);

test.each(['172.32.0.1', '[2001:db8::1]', 'localhost.example.com', '10.0.0.1.example.com'])(
  '%s is public',
  (host) => {
    expect(() => readSettings({ PUBLIC_URL: `http://${host}` })).toThrow('a public address');
  },
);
