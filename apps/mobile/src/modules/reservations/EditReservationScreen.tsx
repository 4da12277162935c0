import { reservationsApi } from '@tandem/core/api/reservations';
import { send } from '@/data/api';
import { useApi } from '@/data/queries';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { ReservationForm } from './ReservationForm';

const TITLE = 'Edit reservation';

export function EditReservationScreen({ id }: { id: string }) {
  const params = { id };
  const query = useApi(reservationsApi.get, { params });
  if (!query.data) {
    return (
      <Screen title={TITLE} back="/reservations">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }

  const { name, phone, date, slot, groupSize, source, note, shiftId } = query.data;
  return (
    <ReservationForm
      title={TITLE}
      values={{ name, phone, date, slot, groupSize: String(groupSize), source, note }}
      dateHint={
        shiftId ? 'Another day, or a slot outside its hours, takes it off its shift.' : undefined
      }
      save={(body) => send(reservationsApi.update, { params, body })}
    />
  );
}
