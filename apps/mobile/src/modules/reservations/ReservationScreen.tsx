import { type Reservation, reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { SOURCE_LABELS } from '@tandem/core/flights';
import { claimantNames, shiftTitle } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { send } from '@/data/api';
import { useApi } from '@/data/queries';
import { useOperators, withSubscription } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { DetailLine } from '@/theme/content/DetailLine';
import { IconButton } from '@/theme/controls/IconButton';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { AssignSheet } from './AssignSheet';
import { statusPill } from './wording';

function AssignedShift({ id }: { id: string }) {
  const shift = useApi(shiftsApi.get, { params: { id } }).data;
  return (
    <>
      <DetailLine label="Shift" value={shift && shiftTitle(shift)} />
      <DetailLine label="Pilots" value={shift && claimantNames(shift)} />
    </>
  );
}

function Details({ phone, date, slot, groupSize, source, note, status, shiftId }: Reservation) {
  return (
    <>
      <LeadBlock
        label={formatDate(date, 'full')}
        figure={slot}
        facts={[
          { label: 'Passengers', value: String(groupSize) },
          { label: 'Status', value: statusPill(status).label },
        ]}
      />
      <Card>
        <DetailLine label="Phone" value={phone} />
        <DetailLine label="Source" value={SOURCE_LABELS[source]} />
        {shiftId && <AssignedShift id={shiftId} />}
      </Card>
      {note !== '' && (
        <Card>
          <Text>{note}</Text>
        </Card>
      )}
    </>
  );
}

async function cancel({ id, name, status, shiftId }: Reservation) {
  const leaves = shiftId ? 'leaves its shift, and ' : '';
  const agreed = await confirm({
    title: 'Cancel this reservation?',
    message: `It ${leaves}stays in the list as cancelled. The app does not tell ${name}.`,
    action: 'Cancel reservation',
    cancel: 'Keep it',
    destructive: true,
  });
  if (agreed)
    await send(reservationsApi.cancel, { params: { id }, body: { seen: { status, shiftId } } });
}

export function ReservationScreen({ id }: { id: string }) {
  const params = { id };
  const query = useApi(reservationsApi.get, { params }, { persist: true });
  const [assigning, setAssigning] = useState(false);
  const reservation = query.data;
  const operator = useOperators().find((each) => each.id === reservation?.operatorId);
  const body = <Loaded query={query}>{(loaded) => <Details {...loaded} />}</Loaded>;
  if (!reservation || !operator) {
    return (
      <Screen title="Reservation" back="/reservations">
        {body}
      </Screen>
    );
  }

  const { status, shiftId } = reservation;
  const edit = withSubscription(operator, () => router.push(`/reservations/${id}/edit`));
  const assign = withSubscription(operator, () => setAssigning(true));
  const confirmIt = withSubscription(operator, () =>
    send(reservationsApi.confirm, { params, body: { seen: { status, shiftId } } }),
  );
  const nextStep =
    status === 'new' || status === 'cancelled'
      ? { label: status === 'new' ? 'Confirm' : 'Bring back', onPress: confirmIt }
      : { label: shiftId ? 'Change shift' : 'Assign to a shift', onPress: assign };

  return (
    <Screen
      title={reservation.name}
      back="/reservations"
      tools={<IconButton icon={PencilSimpleIcon} label="Edit" onPress={edit} />}
      actions={
        <>
          {status !== 'cancelled' && (
            <Button
              variant="secondary"
              label="Cancel reservation"
              onPress={() => cancel(reservation)}
            />
          )}
          <Button {...nextStep} />
        </>
      }
    >
      {body}
      {assigning && <AssignSheet reservation={reservation} onClose={() => setAssigning(false)} />}
    </Screen>
  );
}
