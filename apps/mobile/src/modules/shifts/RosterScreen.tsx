import type { Operator } from '@tandem/core/api/operators';
import { type RosterDay, shiftsApi } from '@tandem/core/api/shifts';
import { addDays, formatDate, formatDay } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { shiftTitle } from '@tandem/core/shifts';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState } from 'react';
import { View } from 'react-native';
import { refresh } from '@/data/freshness';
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
import { List } from '@/theme/lists/List';
import { useLiveShifts } from './live';

const DAYS_SHOWN = 14;

/** A day's heading, or one of its pilots. Flat, so that only the lines in view are drawn. */
interface Line {
  day: RosterDay;
  pilot?: RosterDay['pilots'][number];
}

const linesOf = (days: RosterDay[]) =>
  days.flatMap((day): Line[] => [{ day }, ...day.pilots.map((pilot) => ({ day, pilot }))]);

function RosterLine({ day, pilot, today }: Line & { today: string }) {
  if (pilot) {
    const hours = pilot.shifts.map(shiftTitle).join('\n');
    return <ItemCard icon={UserIcon} title={pilot.name} detail={hours} />;
  }
  return (
    <View className="gap-2.5">
      <SectionLabel aside={day.freePlaces > 0 ? countOf(day.freePlaces, 'free place') : 'Full'}>
        {formatDay(day.date, today, 'weekday')}
      </SectionLabel>
      {day.pilots.length === 0 && <Text colour="muted">Nobody has claimed a place.</Text>}
    </View>
  );
}

function Days({ operator }: { operator: Operator }) {
  const today = useToday(operator.timezone);
  const [chosen, choose] = useState<string | null>(null);
  const from = chosen ?? today;
  const to = addDays(from, DAYS_SHOWN - 1);
  const input = { params: { id: operator.id }, query: { from, to } };
  const query = useApi(shiftsApi.roster, input, { persist: true });
  useLiveShifts();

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
        {({ items }) => (
          <List
            items={linesOf(items)}
            keyOf={({ day, pilot }) => `${day.date} ${pilot?.pilotId}`}
            getItemType={({ pilot }) => (pilot ? 'pilot' : 'day')}
            renderItem={(line) => <RosterLine {...line} today={today} />}
            onRefresh={() => refresh()}
          />
        )}
      </Loaded>
    </>
  );
}

export function RosterScreen({ operatorId }: { operatorId?: string }) {
  const query = useOperatorsQuery();
  const choice = useOperatorChoice(query.data ?? [], operatorId);
  const { operator } = choice;
  return (
    <Screen title="Roster" aside={choice.soleName} scroll={false}>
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
