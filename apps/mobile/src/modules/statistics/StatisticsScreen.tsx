import { statisticsApi } from '@tandem/core/api/statistics';
import { calendarPeriod, periodName } from '@tandem/core/statistics';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { useState } from 'react';
import { useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { isAdminOf, useOperators } from '@/modules/operators';
import { usePendingCount } from '@/modules/sync';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { ScopeChips } from '@/theme/controls/ScopeChips';
import { Figures } from './Figures';
import { type PeriodChoice, PeriodSelector } from './PeriodSelector';

export function StatisticsScreen({ operatorId }: { operatorId?: string }) {
  const companies = useOperators().filter(isAdminOf);
  const [chosen, choose] = useState(operatorId);
  const company = companies.find(({ id }) => id === chosen);

  const [choice, setChoice] = useState<PeriodChoice>({ length: 'twelveMonths', offset: 0 });
  const today = useToday(company?.timezone);
  const period = calendarPeriod(choice.length, today, choice.offset);
  const name = periodName(choice.length, period);

  const statistics = useApi(
    statisticsApi.get,
    { query: { ...period, operatorId: company?.id, soFar: 'true' } },
    { persist: choice.offset === 0 },
  );
  const hasPending = usePendingCount() > 0;

  return (
    <Screen title="Statistics" onRefresh={statistics.refetch}>
      <ScopeChips
        label="Whose statistics"
        operators={companies}
        operatorId={company?.id}
        onChange={choose}
      />
      <PeriodSelector name={name} choice={choice} onChange={setChoice} />
      {hasPending && <Notice message="Pending flights are counted once they have synced." />}
      <Loaded
        query={statistics}
        isEmpty={({ flights }) => flights === 0}
        empty={
          <Empty
            icon={ChartBarIcon}
            title={`No flights in ${name}`}
            message="Revenue, averages and best days appear here as flights are logged."
          />
        }
      >
        {(figures) => <Figures statistics={figures} length={choice.length} />}
      </Loaded>
    </Screen>
  );
}
