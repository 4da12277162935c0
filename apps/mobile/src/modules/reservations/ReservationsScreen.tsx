import type { Operator } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { useState } from 'react';
import { refresh } from '@/data/freshness';
import { useToday } from '@/data/clock';
import { usePagedApi } from '@/data/queries';
import {
  isAdminOf,
  OperatorChips,
  ReadOnlyNotice,
  useOperatorChoice,
  useOperators,
  withSubscription,
} from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { DayList } from '@/theme/lists/DayList';
import { Empty } from '@/theme/feedback/Empty';
import { FromDate } from '@/theme/fields/FromDate';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { NoOperatorToRun } from './NoOperatorToRun';
import { ReservationCard } from './ReservationCard';

function Reservations({ operator }: { operator: Operator }) {
  const today = useToday(operator.timezone);
  const [chosen, choose] = useState<string | null>(null);
  const from = chosen ?? today;
  const input = { query: { operatorId: operator.id, from } };
  const query = usePagedApi(reservationsApi.list, input, { persist: true });

  return (
    <>
      <FromDate date={from} onChange={choose} />
      <Loaded query={query}>
        {(reservations) => (
          <DayList
            items={reservations}
            renderItem={(reservation) => <ReservationCard reservation={reservation} />}
            header={!operator.subscribed && <ReadOnlyNotice operator={operator} />}
            empty={
              <Empty
                icon={AddressBookIcon}
                title="No reservations"
                message="Take a booking, confirm it, then assign it to a shift."
              />
            }
            loadingMore={query.loadingMore}
            onEndReached={query.loadMore}
            onRefresh={() => refresh()}
          />
        )}
      </Loaded>
    </>
  );
}

export function ReservationsScreen({ operatorId }: { operatorId?: string }) {
  const choice = useOperatorChoice(useOperators().filter(isAdminOf), operatorId);
  const { operator } = choice;
  if (!operator) return <NoOperatorToRun />;

  const take = () => router.push(`/reservations/new?operatorId=${operator.id}`);
  return (
    <Screen
      title="Reservations"
      aside={choice.soleName}
      scroll={false}
      actions={<Button label="New reservation" onPress={withSubscription(operator, take)} />}
    >
      <OperatorChips {...choice} />
      <Reservations operator={operator} />
    </Screen>
  );
}
