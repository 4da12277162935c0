import type { ReplyOf } from '@tandem/core/api/endpoint';
import { SIGN_IN_MINUTES, signInApi } from '@tandem/core/api/sign-in';
import { MINUTE_MS } from '@tandem/core/dates';
import { deviceStorage } from '@/adapters/storage/storage';
import { call } from '@/data/api';

export type SentMail = { email: string } & ReplyOf<typeof signInApi.sendLink>;

// A phone may close the app while its owner fetches the code from the mail app.
const kept = deviceStorage<SentMail & { sentAt: number }>('sign-in-mail');

export async function sendMail(email: string): Promise<SentMail> {
  const mail = { email, ...(await call(signInApi.sendLink, { body: { email } })) };
  await Promise.allSettled([kept.write({ ...mail, sentAt: Date.now() })]);
  return mail;
}

export async function forgetMail() {
  await Promise.allSettled([kept.remove()]);
}

/** The mail whose code can still be typed, if there is one. */
export async function awaitedMail(): Promise<SentMail | null> {
  const mail = await kept.read().catch(() => undefined);
  if (mail && Date.now() - mail.sentAt < SIGN_IN_MINUTES * MINUTE_MS) return mail;
  if (mail) await forgetMail();
  return null;
}
