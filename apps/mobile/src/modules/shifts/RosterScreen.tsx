import type { Operator } from '@tandem/core/api/operators';
import { type RosterDay, shiftsApi } from '@tandem/core/api/shifts';
import { addDays, formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { shiftTitle } from '@tandem/core/shifts';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import { refresh } from '@/data/api';
import { useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { OperatorChips, useOperatorChoice, useOperatorsQuery } from '@/modules/operators';
import { Empty } from '@/theme/feedback/Empty';
import { FromDate } from '@/theme/fields/FromDate';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { useLive } from './live';

const DAYS_SHOWN = 14;

function Day({ date, freePlaces, pilots }: RosterDay) {
  return (
    <>
      <SectionLabel aside={freePlaces > 0 ? countOf(freePlaces, 'free place') : 'Full'}>
        {formatDate(date, 'weekday')}
      </SectionLabel>
      {pilots.length === 0 && <Text colour="muted">Nobody has claimed a place.</Text>}
      {pilots.map(({ pilotId, name, shifts }) => (
        <ItemCard
          key={pilotId}
          icon={UserIcon}
          title={name}
          detail={shifts.map(shiftTitle).join('\n')}
        />
      ))}
    </>
  );
}

function Days({ operator }: { operator: Operator }) {
  const today = useToday(operator.timezone);
  const [chosen, choose] = useState<string | null>(null);
  const from = chosen ?? today;
  const to = addDays(from, DAYS_SHOWN - 1);
  const input = { params: { id: operator.id }, query: { from, to } };
  const query = useApi(shiftsApi.roster, input, useLive());

  return (
    <>
      <FromDate date={from} onChange={choose} />
      <Loaded
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <Empty
            icon={UsersThreeIcon}
            title="Nobody on duty"
            message={`No shifts from then to ${formatDate(to)}. Pilots appear here as they claim places.`}
          />
        }
      >
        {({ items }) => items.map((day) => <Day key={day.date} {...day} />)}
      </Loaded>
    </>
  );
}

export function RosterScreen({ operatorId }: { operatorId?: string }) {
  const query = useOperatorsQuery();
  const choice = useOperatorChoice(query.data ?? [], operatorId);
  const { operator } = choice;
  return (
    <Screen title="Roster" aside={choice.soleName} onRefresh={() => refresh()}>
      <OperatorChips {...choice} />
      {operator ? (
        <Days operator={operator} />
      ) : (
        <Loaded query={query}>
          {() => <Notice message="Join an operator to see its roster." />}
        </Loaded>
      )}
    </Screen>
  );
}
