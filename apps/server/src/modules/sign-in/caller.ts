import { eq, sql } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Db } from '../../adapters/database/connection';
import { statement } from '../../adapters/database/prepared';
import { actAsCaller, describeCaller, withSystemRights } from '../../adapters/database/rights';
import type { Caller } from '../../call';
import { memberships } from '../operators';
import { profiles } from '../profile';
import { refusalOf } from './deleted';
import { signIns } from './tables';
import type { TokenClaims } from './tokens';

const operatorIds = (condition = sql`true`) =>
  sql`array(select ${memberships.operatorId} from ${memberships}
    where ${memberships.userId} = ${profiles.id} and ${memberships.status} = 'active' and ${condition})`;

const findSignedIn = statement((db) =>
  db
    .select({
      profile: profiles,
      ...describeCaller({
        email: profiles.email,
        memberOf: operatorIds(),
        adminOf: operatorIds(sql`${memberships.role} = 'admin'`),
      }),
    })
    .from(signIns)
    .innerJoin(profiles, eq(profiles.id, signIns.profileId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('find_signed_in'),
);

/** Puts the rest of the transaction under the rights of whoever holds the token. */
export async function identifyCaller(db: Db, claims: TokenClaims | undefined): Promise<Caller> {
  if (!claims) throw new ApiError('signedOut');
  const { profileId, signInId } = claims;
  await actAsCaller(db, profileId);
  const [found] = await findSignedIn(db).execute({ signInId });
  if (!found) throw await withSystemRights(db, () => refusalOf(db, profileId));
  return { ...found, id: profileId, signInId };
}
