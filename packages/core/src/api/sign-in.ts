import { z } from 'zod';
import { email } from '../fields';
import { endpoint } from './endpoint';

export const SIGN_IN_MINUTES = 15;
export const SIGN_IN_CODE_DIGITS = 8;

export const linkRequest = z.object({ email });

export const codeProof = z.object({
  email,
  code: z
    .string('Enter the code')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d+$/, { error: 'Enter the digits from the e-mail', abort: true })
    .length(SIGN_IN_CODE_DIGITS, `The code has ${SIGN_IN_CODE_DIGITS} digits`),
});

const linkProof = z.object({ token: z.string().min(1).max(200) });

/** The token's `sub` is the profile's id. */
const signedIn = z.object({ jwt: z.string() });

export const signInApi = {
  sendLink: endpoint({
    method: 'POST',
    path: '/auth/link',
    summary: 'Send a one-time sign-in link and code',
    access: 'public',
    body: linkRequest,
    reply: z.object({ sentTo: z.enum(['mailbox', 'serverOutput']) }),
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: "Exchange the link's token, or the code, for a JWT",
    access: 'public',
    body: z.union([linkProof, codeProof], 'Give a token, or an e-mail address and its code'),
    reply: signedIn,
  }),
  renew: endpoint({
    method: 'POST',
    path: '/auth/renew',
    summary: 'Exchange a JWT for one that lasts another 30 days',
    access: 'signedIn',
    reply: signedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    access: 'signedIn',
  }),
};
