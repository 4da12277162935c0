import { type Member, type Operator, operatorsApi } from '@tandem/core/api/operators';
import { ROLE_LABELS } from '@tandem/core/operators';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState } from 'react';
import { useApi } from '@/data/queries';
import { isOffline } from '@/theme/feedback/failure';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import type { PillProps } from '@/theme/content/Pill';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { MemberSheet, nameOf } from './MemberSheet';
import { isAdminOf } from './use-operators';

function pillOf({ status, role }: Member): PillProps {
  if (status === 'invited') return { label: 'Invited', tone: 'warning' };
  return { label: ROLE_LABELS[role], tone: role === 'admin' ? 'accent' : 'neutral' };
}

export function Members({ operator }: { operator: Operator }) {
  const params = { id: operator.id };
  const { data, error, refetch } = useApi(operatorsApi.members, { params }, { persist: true });
  const [openId, setOpenId] = useState<string | null>(null);
  const open = data?.items.find(({ id }) => id === openId);

  return (
    <>
      <SectionLabel>Members</SectionLabel>
      {/* The screen already says when it is offline. */}
      <Loaded query={{ data, refetch, error: data && isOffline(error) ? null : error }}>
        {({ items }) =>
          items.map((member) => (
            <ItemCard
              key={member.id}
              icon={member.status === 'invited' ? EnvelopeSimpleIcon : UserIcon}
              title={nameOf(member)}
              detail={member.name && member.email}
              pill={pillOf(member)}
              onPress={isAdminOf(operator) ? () => setOpenId(member.id) : undefined}
            />
          ))
        }
      </Loaded>
      {open && (
        <MemberSheet operatorId={operator.id} member={open} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
