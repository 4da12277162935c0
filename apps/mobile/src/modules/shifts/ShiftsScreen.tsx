import { shiftsApi } from '@tandem/core/api/shifts';
import { formatDay } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { shiftHours } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { refresh } from '@/data/freshness';
import { useToday } from '@/data/clock';
import { usePagedApi } from '@/data/queries';
import { isAdminOf, useOperators, withSubscription } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { DayList } from '@/theme/lists/DayList';
import { Empty } from '@/theme/feedback/Empty';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { useLiveShifts } from './live';
import { useHasBegun, useNextShift } from './next-shift';
import { ShiftNotices } from './notices';
import { ShiftCard } from './ShiftCard';

/** Of one height with a shift or none, so that a first claim does not move the list. */
function NextShiftBlock() {
  const shift = useNextShift();
  const today = useToday();
  const running = useHasBegun(shift);
  const day = shift && (shift.date === today ? 'Today' : formatDay(shift.date, today, 'weekday'));
  return (
    <LeadBlock
      label={running ? 'You are on shift' : 'Your next shift'}
      figure={shift ? shiftHours(shift) : 'None so far'}
    >
      <Text colour="on-lead" numberOfLines={1}>
        {shift ? joined(day, shift.siteName) : 'Claim a place below'}
      </Text>
    </LeadBlock>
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

/** Of all the pilot's operators, or of the one that it was opened from. */
export function ShiftsScreen({ operatorId }: { operatorId?: string }) {
  const query = usePagedApi(shiftsApi.list, { query: { operatorId } }, { persist: true });
  useLiveShifts();
  const shown = useOperators().filter(({ id }) => !operatorId || id === operatorId);
  const run = shown.filter(isAdminOf);
  const subscribed = run.some((operator) => operator.subscribed);
  const post = withSubscription({ subscribed }, () =>
    router.push({ pathname: '/shifts/new', params: operatorId ? { operatorId } : {} }),
  );

  return (
    <Screen
      title="Shifts"
      aside={operatorId && shown[0]?.name}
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
                {shifts.length > 0 && <NextShiftBlock />}
                <ShiftNotices />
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
