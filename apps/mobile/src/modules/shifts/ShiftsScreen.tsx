import { shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { shiftHours } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { refresh } from '@/data/api';
import { useToday } from '@/data/clock';
import { usePagedApi } from '@/data/queries';
import { isAdminOf, useOperators, withSubscription } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { DayList } from '@/theme/lists/DayList';
import { Empty } from '@/theme/feedback/Empty';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { useLive } from './live';
import { useHasBegun, useNextShift } from './next-shift';
import { ShiftCancellations } from './notices';
import { ShiftCard } from './ShiftCard';

function NextShiftBlock() {
  const shift = useNextShift();
  const today = useToday();
  const running = useHasBegun(shift);
  if (!shift) return null;
  return (
    <LeadBlock
      label={running ? 'You are on shift' : 'Your next shift'}
      figure={shiftHours(shift)}
      facts={[
        { label: 'Day', value: shift.date === today ? 'Today' : formatDate(shift.date, 'weekday') },
        { label: 'Site', value: shift.siteName },
      ]}
    />
  );
}

function NoShifts() {
  const isMember = useOperators().length > 0;
  return (
    <Empty
      icon={CalendarCheckIcon}
      title="No coming shifts"
      message={
        isMember
          ? 'Shifts appear here as soon as your operators post them.'
          : 'Join an operator, and its shifts appear here.'
      }
      action={
        isMember ? undefined : { label: 'See operators', onPress: () => router.push('/operators') }
      }
    />
  );
}

export function ShiftsScreen() {
  const query = usePagedApi(shiftsApi.list, { query: {} }, useLive());
  const run = useOperators().filter(isAdminOf);
  const subscribed = run.some((operator) => operator.subscribed);
  const post = withSubscription({ subscribed }, () => router.push('/shifts/new'));

  return (
    <Screen
      title="Shifts"
      scroll={false}
      actions={run.length > 0 && <Button label="New shift" onPress={post} />}
    >
      <Loaded query={query}>
        {(shifts) => (
          <DayList
            items={shifts}
            renderItem={(shift) => <ShiftCard shift={shift} />}
            header={
              <>
                <NextShiftBlock />
                <ShiftCancellations />
              </>
            }
            empty={<NoShifts />}
            loadingMore={query.loadingMore}
            onEndReached={query.loadMore}
            onRefresh={() => refresh()}
          />
        )}
      </Loaded>
    </Screen>
  );
}
