import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '@tandem/core/api/errors';
import { DAY_MS } from '@tandem/core/dates';
import { asSystem } from '../../adapters/database/rights';
import type { Services } from '../../services';
import { refusalOf } from './deleted';

const TOKEN_DAYS = 30;

export interface TokenClaims {
  profileId: string;
  signInId: string;
}

export function tokenExpiry(now: Date): Date {
  return new Date(now.getTime() + TOKEN_DAYS * DAY_MS);
}

export function signToken({ keys }: Services, claims: TokenClaims, now: Date): Promise<string> {
  return new SignJWT({ sid: claims.signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(claims.profileId)
    .setIssuedAt(now)
    .setExpirationTime(tokenExpiry(now))
    .sign(keys.tokens);
}

export async function readToken(
  { keys, now, database }: Services,
  authorization = '',
): Promise<TokenClaims> {
  const { payload } = await jwtVerify<{ sub: string; sid: string }>(
    authorization.replace(/^Bearer /i, ''),
    keys.tokens,
    { algorithms: ['HS256'], currentDate: now() },
  ).catch(async (error: unknown) => {
    // Its signature is checked before its age, so an expired token still names its account.
    const profileId = error instanceof errors.JWTExpired && error.payload.sub;
    if (!profileId) throw new ApiError('signedOut');
    throw await asSystem(database, (db) => refusalOf(db, profileId));
  });
  return { profileId: payload.sub, signInId: payload.sid };
}
