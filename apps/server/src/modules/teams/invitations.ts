import { and, eq, lte } from 'drizzle-orm';
import { ApiError, isApiError } from '@tandem/core/api/errors';
import type { NewMember } from '@tandem/core/api/operators';
import { DAY_MS } from '@tandem/core/dates';
import { ROLE_PHRASES, shownName } from '@tandem/core/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow, updateById } from '../../adapters/database/rows';
import type { Mail } from '../../adapters/mail';
import type { Call } from '../../call';
import { assertMayRunOperator, memberships } from '../operators';
import { profiles } from '../profile';
import { endMemberships } from './members';
import { invitedMember } from './queries';
import { invitationMails as mails } from './tables';
import { changeTeam, changeTeamAsAdmin, ownMembership } from './team';

const DAILY_MAILS_PER_SENDER = 200;
const DAILY_MAILS_PER_INVITEE = 5;

async function countMail({ db, caller, now }: Call, operatorId: string, email: string) {
  // One sender's invitations take turns, across all their operators.
  await db.select().from(profiles).where(eq(profiles.id, caller.id)).for('no key update');
  await db.delete(mails).where(lte(mails.sentAt, new Date(now.getTime() - DAY_MS).toISOString()));
  const toInvitee = and(eq(mails.operatorId, operatorId), eq(mails.email, email));
  if (
    (await db.$count(mails, eq(mails.senderId, caller.id))) >= DAILY_MAILS_PER_SENDER ||
    (await db.$count(mails, toInvitee)) >= DAILY_MAILS_PER_INVITEE
  ) {
    throw new ApiError('tooManyRequests', {
      message: 'Too many invitations for one day. Try again tomorrow',
    });
  }
  await db
    .insert(mails)
    .values({ senderId: caller.id, operatorId, email, sentAt: now.toISOString() });
}

/** A mail that was refused does not count. `call` is of the same request, so it has the same time. */
export async function uncountMail({ db, now }: Call, operatorId: string, email: string) {
  const refused = and(
    eq(mails.operatorId, operatorId),
    eq(mails.email, email),
    eq(mails.sentAt, now.toISOString()),
  );
  await withSystemRights(db, () => db.delete(mails).where(refused));
}

/** A name cannot start a header, or a line that passes for ours. */
const oneLine = (name: string) => name.replace(/[\s\p{Cc}]+/gu, ' ');

function invitationMail(
  { email, role }: NewMember,
  { operatorName, senderName, appUrl }: Record<'operatorName' | 'senderName' | 'appUrl', string>,
): Mail {
  const operator = oneLine(operatorName);
  return {
    to: email,
    subject: `Join ${operator} on Tandem Logbook`,
    text: [
      `${oneLine(senderName)} invites you to join ${operator} as ${ROLE_PHRASES[role]}.`,
      `Sign in with this address to accept or decline:\n${appUrl}`,
      'If you do not know them, ignore this. They see nothing of yours unless you accept.\n',
    ].join('\n\n'),
  };
}

/** Gives the mail to send once the invitation is committed. Inviting again mails again. */
export async function invite(call: Call, operatorId: string, invitee: NewMember, appUrl: string) {
  await assertMayRunOperator(call, operatorId);
  return changeTeamAsAdmin(call, operatorId, async ({ operatorName, members }) => {
    const { email, role } = invitee;
    if (members.some((member) => member.email === email && member.status === 'active')) {
      const message = 'That pilot is already a member';
      throw new ApiError('conflict', { message, fields: { email: message } });
    }
    await countMail(call, operatorId, email);
    const invitation = onlyRow(
      await call.db
        .insert(memberships)
        .values({ operatorId, email, role, status: 'invited' })
        .onConflictDoUpdate({
          target: [memberships.operatorId, memberships.email],
          set: { role, status: 'invited' },
        })
        .returning(),
    );
    const senderName = shownName(call.caller.profile.name);
    return {
      member: invitedMember(invitation),
      mail: invitationMail(invitee, { operatorName, senderName, appUrl }),
    };
  });
}

function explainMissing(error: unknown): never {
  if (!isApiError(error, 'notFound')) throw error;
  throw new ApiError('notFound', { message: 'This invitation has been withdrawn' });
}

export function acceptInvitation(call: Call, operatorId: string) {
  return changeTeam(call, operatorId, async (team) => {
    const { id } = ownMembership(call, team, 'invited', 'active');
    await updateById(call.db, memberships, id, { status: 'active', userId: call.caller.id });
  }).catch(explainMissing);
}

export function declineInvitation(call: Call, operatorId: string) {
  return changeTeam(call, operatorId, (team) =>
    endMemberships(call, operatorId, [ownMembership(call, team, 'invited')]),
  ).catch(explainMissing);
}
