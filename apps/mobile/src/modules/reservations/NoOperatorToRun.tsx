import { useOperatorsQuery } from '@/modules/operators';
import { Loaded } from '@/theme/Loaded';
import { Notice } from '@/theme/Notice';
import { Screen } from '@/theme/Screen';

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
