import type { Operator } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { useState } from 'react';
import { newId } from '@/adapters/system/ids';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { isAdminOf, useOperatorChoice, useOperators } from '@/modules/operators';
import { NoOperatorToRun } from './NoOperatorToRun';
import { ReservationForm } from './ReservationForm';

export function NewReservationScreen({ operatorId }: { operatorId?: string }) {
  const { operator } = useOperatorChoice(useOperators().filter(isAdminOf), operatorId);
  return operator ? <NewReservationForm operator={operator} /> : <NoOperatorToRun />;
}

function NewReservationForm({ operator }: { operator: Operator }) {
  const [id] = useState(newId);
  const [date] = useState(useToday(operator.timezone));
  return (
    <ReservationForm
      title="New reservation"
      aside={operator.name}
      values={{ name: '', phone: '', date, slot: '', groupSize: '1', source: '', note: '' }}
      save={(_changes, fields) =>
        send(reservationsApi.create, { body: { ...fields, id, operatorId: operator.id } })
      }
    />
  );
}
