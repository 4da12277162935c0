import { formatDate } from '@tandem/core/dates';
import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { refresh } from '@/data/freshness';
import { useToday } from '@/data/clock';
import { ExpiryWarnings, NotificationsBanner } from '@/modules/alerts';
import { LogActions, TodayFigures, TodayFlights } from '@/modules/flights';
import { InstallNotice } from '@/modules/install';
import { InvitationPrompt } from '@/modules/operators';
import { PlanNotice } from '@/modules/plan';
import { ReviewPrompt } from '@/modules/reviews';
import { ShiftNotices, useNextShiftFact } from '@/modules/shifts';
import { OutboxNotice } from '@/modules/sync';
import { IconButton } from '@/theme/controls/IconButton';
import { Screen } from '@/theme/layout/Screen';
import { CompanyDays } from './CompanyDays';
import { Destinations } from './Destinations';

export function TodayScreen() {
  const nextShift = useNextShiftFact();
  return (
    <Screen
      title="Today"
      aside={formatDate(useToday(), 'weekday')}
      back={false}
      tools={
        <IconButton icon={GearSixIcon} label="Settings" onPress={() => router.push('/settings')} />
      }
      actions={<LogActions />}
      onRefresh={() => refresh()}
    >
      <TodayFigures extraFacts={nextShift ? [nextShift] : []} />
      <OutboxNotice />
      <PlanNotice />
      <ShiftNotices />
      <InvitationPrompt />
      <ExpiryWarnings />
      <ReviewPrompt />
      <CompanyDays />
      <TodayFlights />
      <Destinations />
      <NotificationsBanner />
      <InstallNotice />
    </Screen>
  );
}
