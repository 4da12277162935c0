import { reservationsApi } from '@tandem/core/api/reservations';
import { useState } from 'react';
import { newId } from '@/adapters/ids';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { useOperators } from '@/modules/operators';
import { ReservationForm } from './ReservationForm';

export function NewReservationScreen({ operatorId }: { operatorId: string }) {
  const [id] = useState(newId);
  const operator = useOperators().find((each) => each.id === operatorId);
  const date = useToday(operator?.timezone);
  return (
    <ReservationForm
      title="New reservation"
      aside={operator?.name}
      values={{ name: '', phone: '', date, slot: '', groupSize: '1', source: '' }}
      save={(fields) => send(reservationsApi.create, { body: { ...fields, id, operatorId } })}
    />
  );
}
