import { type Member, operatorsApi } from '@tandem/core/api/operators';
import { ROLE_PHRASES } from '@tandem/core/operators';
import { useState } from 'react';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { describeFailure } from '@/theme/feedback/failure';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { invite } from './invite';
import { ROLE_HINT } from './InviteSheet';

export const nameOf = ({ name, email }: Member) => name ?? email ?? '';

interface Props {
  operatorId: string;
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ operatorId, member, onClose }: Props) {
  const [problem, setProblem] = useState<string | null>(null);
  const isSelf = member.pilotId === useProfile().id;
  const { email, role } = member;
  const invited = member.status === 'invited';
  const params = { id: operatorId, memberId: member.id };
  const otherRole = role === 'admin' ? 'pilot' : 'admin';

  const closeAfter = (change: Promise<unknown>) =>
    change.then(onClose, (error: unknown) => setProblem(describeFailure(error)));

  async function changeRole() {
    const agreed =
      !isSelf ||
      (await confirm({
        title: 'Stop being an admin?',
        message: 'Only another admin can make you one again.',
        action: 'Become a pilot',
      }));
    if (!agreed) return;
    await closeAfter(send(operatorsApi.changeRole, { params, body: { role: otherRole } }));
  }

  async function remove() {
    const agreed =
      invited ||
      (await confirm({
        title: `Remove ${nameOf(member)}?`,
        message:
          'Their places on coming shifts reopen, and they are told. Past flights stay in their logbook and in your totals.',
        action: 'Remove member',
        destructive: true,
      }));
    if (agreed) await closeAfter(send(operatorsApi.removeMember, { params }));
  }

  return (
    <Sheet
      title={nameOf(member)}
      problem={problem}
      onClose={onClose}
      actions={
        <>
          {!isSelf && (
            <Button variant="danger" label={invited ? 'Withdraw' : 'Remove'} onPress={remove} />
          )}
          <Button variant="secondary" label={`Make ${otherRole}`} onPress={changeRole} />
        </>
      }
    >
      <Text>{`${invited ? 'Invited as' : 'This member is'} ${ROLE_PHRASES[role]}.`}</Text>
      <Text variant="detail">{ROLE_HINT}</Text>
      {invited && email !== null && (
        <Button
          variant="quiet"
          label="Send the e-mail again"
          onPress={() => closeAfter(invite(operatorId, { email, role }))}
        />
      )}
    </Sheet>
  );
}
