import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { SIGN_IN_MINUTES, signInApi } from '@tandem/core/api/sign-in';
import { asSystem } from '../../adapters/database/rights';
import { updateById } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { admit } from './admit';
import { oneTimeLinks } from './links';
import { signIns } from './tables';
import { signToken, tokenExpiry } from './tokens';

function signInMail(link: string, code: string) {
  return {
    subject: 'Sign in to Tandem Logbook',
    text: [
      `Open this link to sign in:\n${link}`,
      `Or type this code into the app:\n${code}`,
      `Either works once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for this, ignore it.\n`,
    ].join('\n\n'),
  };
}

export function signInRoutes(api: Api, services: Services): void {
  const { database, mailer, keys } = services;
  const links = oneTimeLinks(keys.signInProofs);

  api.servePublic(signInApi.sendLink, async ({ body: { email }, ip, now }) => {
    const { token, code } = await asSystem(database, (db) => links.issue(db, email, ip, now));
    // After the #, the token reaches no server log and no mail scanner's request.
    const mail = signInMail(`${api.publicUrl()}/sign-in#token=${token}`, code);
    await mailer.send({ to: email, ...mail }).catch(async (error: unknown) => {
      await asSystem(database, (db) => links.withdraw(db, token));
      throw error;
    });
    return { sentTo: mailer.sendsTo };
  });

  api.servePublic(signInApi.verify, async ({ body, now }) => {
    const claims = await asSystem(database, async (db) => {
      const email = await links.redeem(db, body, now);
      return email && admit(db, email, now);
    });
    if (!claims) throw new ApiError('signInRefused');
    return { jwt: await signToken(services, claims, now) };
  });

  api.serve(signInApi.renew, async ({ db, caller: { id, signInId }, now }) => {
    await updateById(db, signIns, signInId, { expiresAt: tokenExpiry(now).toISOString() });
    return { jwt: await signToken(services, { profileId: id, signInId }, now) };
  });

  api.serve(signInApi.signOut, async ({ db, caller }) => {
    await db.delete(signIns).where(eq(signIns.id, caller.signInId));
  });
}
