import type { Operator } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDay } from '@tandem/core/dates';
import { bookingsLine, claimantNames, shiftTitle } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { isAdminOf, useOperators } from '@/modules/operators';
import { ReservationCard } from '@/modules/reservations';
import { ItemCard } from '@/theme/content/ItemCard';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';

/** More would push the rest of Today off the screen. */
const RESERVATIONS_SHOWN = 3;

function ShiftLine({ shift }: { shift: Shift }) {
  const pilots = claimantNames(shift) || 'No pilots yet';
  return (
    <ItemCard
      icon={CalendarCheckIcon}
      title={shiftTitle(shift)}
      detail={`${pilots}\n${bookingsLine(shift) || 'No passengers booked'}`}
      onPress={() => router.push(`/shifts/${shift.id}`)}
    />
  );
}

function CompanyDay({ id: operatorId, name, timezone }: Operator) {
  const today = useToday(timezone);
  const fromToday = { operatorId, from: today };
  const day = useApi(shiftsApi.list, { query: { ...fromToday, to: today } }, { persist: true });
  const waiting = useApi(
    reservationsApi.list,
    { query: { ...fromToday, unsettled: 'true', limit: RESERVATIONS_SHOWN } },
    { persist: true },
  ).data;
  const shifts = day.data?.items.filter(({ status }) => status !== 'cancelled');
  const seeAll = () => router.push(`/reservations?operatorId=${operatorId}`);

  return (
    <>
      <SectionLabel>{`Today at ${name}`}</SectionLabel>
      {!shifts && (
        <Text colour="muted">
          {day.error ? 'Its shifts could not be loaded.' : 'Loading its shifts…'}
        </Text>
      )}
      {shifts?.length === 0 && <Text colour="muted">No shifts today.</Text>}
      {shifts?.map((shift) => (
        <ShiftLine key={shift.id} shift={shift} />
      ))}

      {waiting && waiting.items.length > 0 && (
        <SectionLabel
          action={waiting.nextCursor !== null && { label: 'See more', onPress: seeAll }}
        >
          To confirm or assign
        </SectionLabel>
      )}
      {waiting?.items.map((reservation) => (
        <ReservationCard
          key={reservation.id}
          reservation={reservation}
          day={reservation.date === today ? 'Today' : formatDay(reservation.date, today)}
        />
      ))}
    </>
  );
}

/** The day of each operator that the pilot runs. */
export function CompanyDays() {
  return useOperators()
    .filter(isAdminOf)
    .map((operator) => <CompanyDay key={operator.id} {...operator} />);
}
