import { useOperatorsQuery } from '@/modules/operators';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';

/** Shown while the pilot's operators load, and to one who runs none. */
export function NoOperatorToRun() {
  return (
    <Screen title="Reservations">
      <Loaded query={useOperatorsQuery()}>
        {() => <Notice message="Reservations are for an operator's admins." />}
      </Loaded>
    </Screen>
  );
}
