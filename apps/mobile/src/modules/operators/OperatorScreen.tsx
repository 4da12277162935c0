import { ROLE_LABELS } from '@tandem/core/operators';
import { useState } from 'react';
import { refresh } from '@/data/freshness';
import { Button } from '@/theme/controls/Button';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { CompanyLinks } from './CompanyLinks';
import { InviteSheet } from './InviteSheet';
import { LeaveOrClose } from './LeaveOrClose';
import { Members } from './Members';
import { ReadOnlyNotice, withSubscription } from './subscription';
import { isAdminOf, useOperatorQuery } from './use-operators';

export function OperatorScreen({ id }: { id: string }) {
  const query = useOperatorQuery(id);
  const [inviting, setInviting] = useState(false);
  const shown = query.data;

  return (
    <Screen
      title={shown?.name ?? 'Operator'}
      aside={shown && ROLE_LABELS[shown.role]}
      back="/operators"
      onRefresh={() => refresh()}
      actions={
        shown &&
        isAdminOf(shown) && (
          <Button
            label="Invite a pilot"
            onPress={withSubscription(shown, () => setInviting(true))}
          />
        )
      }
    >
      <Loaded query={query}>
        {(operator) => (
          <>
            <ReadOnlyNotice operator={operator} />
            <CompanyLinks operator={operator} />
            <Members operator={operator} />
            <LeaveOrClose operator={operator} />
          </>
        )}
      </Loaded>
      {inviting && <InviteSheet operatorId={id} onClose={() => setInviting(false)} />}
    </Screen>
  );
}
