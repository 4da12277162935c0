import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '@tandem/core/api/errors';
import { DAY_MS } from '@tandem/core/dates';
import type { Services } from '../../services';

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

export async function readToken({ keys, now }: Services, authorization = ''): Promise<TokenClaims> {
  const { payload } = await jwtVerify<{ sub: string; sid: string }>(
    authorization.replace(/^Bearer /i, ''),
    keys.tokens,
    { algorithms: ['HS256'], currentDate: now() },
  ).catch(() => {
    throw new ApiError('signedOut');
  });
  return { profileId: payload.sub, signInId: payload.sid };
}
