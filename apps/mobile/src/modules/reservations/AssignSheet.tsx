import { type Reservation, reservationsApi } from '@tandem/core/api/reservations';
import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDay } from '@tandem/core/dates';
import { bookingsLine, claimantNames, holdsSlot, isClosed, shiftTitle } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useState } from 'react';
import { send } from '@/data/api';
import { now, useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { Empty } from '@/theme/feedback/Empty';
import { describeFailure } from '@/theme/feedback/failure';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import type { PillProps } from '@/theme/content/Pill';
import { Sheet } from '@/theme/layout/Sheet';

function pillOf(shift: Shift, reservation: Reservation): PillProps | null {
  if (shift.id === reservation.shiftId) return { label: 'Assigned', tone: 'good' };
  return holdsSlot(shift, reservation) ? null : { label: 'Other hours' };
}

interface Props {
  reservation: Reservation;
  onClose: () => void;
}

export function AssignSheet({ reservation, onClose }: Props) {
  const { id, operatorId, date, status, shiftId } = reservation;
  const today = useToday();
  const [problem, setProblem] = useState<string | null>(null);
  const sameDay = { query: { operatorId, from: date, to: date } };
  const { data, error, refetch } = useApi(shiftsApi.list, sameDay);
  const shifts = data?.items.filter((shift) => !isClosed(shift, now()));

  const assignTo = (chosenId: string) =>
    send(reservationsApi.assign, {
      params: { id },
      body: { shiftId: chosenId, seen: { status, shiftId } },
    }).then(onClose, (failure: unknown) => setProblem(describeFailure(failure)));

  function postShift() {
    onClose();
    router.push({ pathname: '/shifts/new', params: { operatorId, date } });
  }

  return (
    <Sheet
      title={`Shifts on ${formatDay(date, today, 'weekday')}`}
      problem={problem}
      onClose={onClose}
    >
      <Loaded
        query={{ data: shifts, error, refetch }}
        empty={
          <Empty
            icon={CalendarCheckIcon}
            title="No shift that day"
            message="Post one, then assign this reservation."
            action={{ label: 'New shift', onPress: postShift }}
          />
        }
      >
        {(open) =>
          open.map((shift) => (
            <ItemCard
              key={shift.id}
              icon={CalendarCheckIcon}
              title={shiftTitle(shift)}
              detail={`${claimantNames(shift) || 'No pilots yet'}\n${bookingsLine(shift)}`.trim()}
              pill={pillOf(shift, reservation)}
              onPress={() => assignTo(shift.id)}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}
