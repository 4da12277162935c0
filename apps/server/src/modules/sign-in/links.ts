import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_MINUTES } from '@tandem/core/api/sign-in';
import { MINUTE_MS } from '@tandem/core/dates';
import type { Db } from '../../adapters/database/connection';
import { signInLinks as links } from './tables';

const MAX_MAILS_PER_ADDRESS = 5;
const MAX_MAILS_PER_IP = 100;
const MAX_WRONG_CODES = 5;

export type Proof = { token: string } | { email: string; code: string };

/** Makes callers with the same key take turns, across every copy of the server. */
async function takeTurn(db: Db, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** One-time links and codes. They are stored under a keyed hash: eight digits are soon guessed. */
export function oneTimeLinks(key: Buffer) {
  const hash = (secret: string) => createHmac('sha256', key).update(secret).digest('hex');

  async function issue(db: Db, email: string, ip: string, now: Date) {
    const ipHash = hash(ip);
    await takeTurn(db, ipHash);
    await takeTurn(db, email);
    await db.delete(links).where(lte(links.expiresAt, now.toISOString()));
    if (
      (await db.$count(links, eq(links.email, email))) >= MAX_MAILS_PER_ADDRESS ||
      (await db.$count(links, eq(links.ipHash, ipHash))) >= MAX_MAILS_PER_IP
    ) {
      throw new ApiError('tooManyRequests');
    }

    const token = randomBytes(32).toString('base64url');
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const expiresAt = new Date(now.getTime() + SIGN_IN_MINUTES * MINUTE_MS).toISOString();
    await db
      .insert(links)
      .values({ email, ipHash, expiresAt, tokenHash: hash(token), codeHash: hash(code) });
    return { token, code };
  }

  /** A mail that was never sent counts against its IP alone, unless its code has been guessed at. */
  async function withdraw(db: Db, token: string): Promise<void> {
    await db
      .update(links)
      .set({ used: true, email: '' })
      .where(and(eq(links.tokenHash, hash(token)), eq(links.wrongCodes, 0)));
  }

  /** Gives the address that the proof was sent to, once. A wrong code is counted, so commit. */
  async function redeem(db: Db, proof: Proof, now: Date): Promise<string | undefined> {
    const live = and(eq(links.used, false), gt(links.expiresAt, now.toISOString()));
    const spend = async (matches: SQL | undefined) => {
      const [link] = await db
        .update(links)
        .set({ used: true })
        .where(and(live, matches))
        .returning();
      return link?.email;
    };
    if ('token' in proof) return spend(eq(links.tokenHash, hash(proof.token)));

    await takeTurn(db, proof.email);
    const open = and(eq(links.email, proof.email), lt(links.wrongCodes, MAX_WRONG_CODES));
    const email = await spend(and(open, eq(links.codeHash, hash(proof.code))));
    if (!email)
      await db
        .update(links)
        .set({ wrongCodes: sql`${links.wrongCodes} + 1` })
        .where(open);
    return email;
  }

  return { issue, withdraw, redeem };
}
