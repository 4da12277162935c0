import { reservationsApi } from '@tandem/core/api/reservations';
import { useState } from 'react';
import { newId } from '@/adapters/ids';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { ReservationForm } from './ReservationForm';

export function NewReservationScreen({ operatorId }: { operatorId: string }) {
  const [id] = useState(newId);
  const date = useToday();
  return (
    <ReservationForm
      title="New reservation"
      values={{ name: '', phone: '', date, slot: '', groupSize: '1', source: '' }}
      save={(fields) => send(reservationsApi.create, { body: { ...fields, id, operatorId } })}
    />
  );
}
