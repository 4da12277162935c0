import { reservationsApi } from '@tandem/core/api/reservations';
import { type Booking, type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { UNASSIGNED } from '@tandem/core/reservations';
import { isClosed, passengerCount, shiftHours } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { send } from '@/data/api';
import { useClock } from '@/data/clock';
import { useApi } from '@/data/queries';
import { isAdminOf, useOperators, withSubscription } from '@/modules/operators';
import { Card } from '@/theme/content/Card';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { IconButton } from '@/theme/controls/IconButton';
import { Loaded } from '@/theme/feedback/Loaded';
import { showToast } from '@/theme/feedback/toast';
import { Screen } from '@/theme/layout/Screen';
import { cancel } from './actions';
import { useLiveShifts } from './live';
import { Claimants, placesPill } from './ShiftCard';

async function takeOff({ id, name }: Booking, shiftId: string) {
  const params = { id };
  await send(reservationsApi.unassign, { params, body: { seen: { status: 'assigned', shiftId } } });
  showToast(`${name} is back to confirmed`, {
    undo: () => send(reservationsApi.assign, { params, body: { shiftId, seen: UNASSIGNED } }),
  });
}

function Details({ shift, mayChange }: { shift: Shift; mayChange: boolean }) {
  const { id, date, siteName, note, claims, reservations } = shift;
  return (
    <>
      <LeadBlock
        label={formatDate(date, 'full')}
        figure={shiftHours(shift)}
        facts={[
          { label: 'Site', value: siteName },
          { label: 'Places', value: placesPill(shift).label },
          { label: 'Passengers', value: String(passengerCount(shift)) },
        ]}
      />
      {note !== '' && (
        <Card>
          <Text>{note}</Text>
        </Card>
      )}

      <SectionLabel>Pilots</SectionLabel>
      {claims.length === 0 ? (
        <Text colour="muted">Nobody has claimed a place.</Text>
      ) : (
        <Card>
          <Claimants claims={claims} />
        </Card>
      )}

      <SectionLabel>Reservations</SectionLabel>
      {reservations.length === 0 && <Text colour="muted">None is assigned to this shift.</Text>}
      {reservations.map((booking) => (
        <ItemCard
          key={booking.id}
          icon={AddressBookIcon}
          title={joined(booking.slot, booking.name)}
          detail={countOf(booking.groupSize, 'passenger')}
          trailing={
            mayChange && (
              <Button
                compact
                variant="quiet"
                label="Remove"
                accessibilityLabel={`Remove ${booking.name} from this shift`}
                onPress={() => takeOff(booking, id)}
              />
            )
          }
        />
      ))}
    </>
  );
}

export function ShiftScreen({ id }: { id: string }) {
  const query = useApi(shiftsApi.get, { params: { id } }, { persist: true });
  useLiveShifts();
  const shift = query.data;
  const run = useOperators().find((each) => each.id === shift?.operatorId && isAdminOf(each));
  const isOpen = useClock((time) => shift !== undefined && !isClosed(shift, time));
  const mayChange = shift && run && isOpen;

  return (
    <Screen
      title="Shift"
      aside={shift?.operatorName}
      back="/shifts"
      tools={
        mayChange && (
          <IconButton
            icon={PencilSimpleIcon}
            label="Edit"
            onPress={withSubscription(run, () => router.push(`/shifts/${id}/edit`))}
          />
        )
      }
      actions={
        mayChange && (
          <Button variant="secondary" label="Cancel shift" onPress={() => cancel(shift)} />
        )
      }
    >
      <Loaded query={query}>
        {(loaded) => <Details shift={loaded} mayChange={Boolean(mayChange)} />}
      </Loaded>
    </Screen>
  );
}
