import { expect, type Page } from '@playwright/test';
import type { StandIn } from './fixtures';
import { button, field, title } from './screen';

/** The link and the code in the last sign-in mail. */
export function lastMail(server: StandIn) {
  const text = server.mails.at(-1)?.text ?? '';
  return { link: /http\S+/.exec(text)?.[0] ?? '', code: /^\d{8}$/m.exec(text)?.[0] ?? '' };
}

export async function askForLink(page: Page, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send link').click();
  await expect(title(page, 'Check your e-mail')).toBeVisible();
}

/** Signs in from the Sign-in screen, as a person would. */
export async function signInByCode(page: Page, server: StandIn, email: string) {
  await askForLink(page, email);
  await field(page, 'Code').fill(lastMail(server).code);
  await button(page, 'Sign in').click();
}
