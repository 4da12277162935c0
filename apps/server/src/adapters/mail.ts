import { createTransport } from 'nodemailer';
import { ApiError } from '@tandem/core/api/errors';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendsTo: 'mailbox' | 'serverOutput';
  send: (mail: Mail) => Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

const printingMailer: Mailer = {
  sendsTo: 'serverOutput',
  async send({ subject, text }) {
    process.stdout.write(`\n${subject}\n\n${text}\n`);
  },
};

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  if (!SMTP_URL) return printingMailer;

  const from =
    MAIL_FROM ?? `Tandem Logbook <no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendsTo: 'mailbox',
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch((cause: unknown) => {
        throw Object.assign(new ApiError('mailFailed'), { cause });
      });
    },
  };
}
