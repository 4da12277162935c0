import type { Shift } from '@tandem/core/api/shifts';
import { formatDay } from '@tandem/core/dates';
import { bookingsLine, freePlaces, holdsPlace, isClosed, shiftHours } from '@tandem/core/shifts';
import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { View } from 'react-native';
import { useProfile } from '@/data/account';
import { useClock, useToday } from '@/data/clock';
import { useRunsOperator } from '@/modules/operators';
import { Card } from '@/theme/content/Card';
import { IconSquare } from '@/theme/content/Icon';
import { Pill, type PillProps } from '@/theme/content/Pill';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { useRoom } from '@/theme/layout/use-room';
import { claim, release } from './actions';

export function placesPill(shift: Shift): PillProps {
  if (shift.status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (shift.status === 'full') return { label: 'Full' };
  return { label: `${freePlaces(shift)} of ${shift.places} free`, tone: 'good' };
}

export function Claimants({ claims }: Pick<Shift, 'claims'>) {
  const { id: ownId } = useProfile();
  if (claims.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {claims.map(({ pilotId, name }) => (
        <View key={pilotId} className="max-w-full">
          {pilotId === ownId ? (
            <Pill label={`${name} (you)`} tone="accent" />
          ) : (
            <Pill label={name} />
          )}
        </View>
      ))}
    </View>
  );
}

function ShiftActions({ shift }: { shift: Shift }) {
  const held = holdsPlace(shift, useProfile().id);
  const runsIt = useRunsOperator(shift.operatorId);
  const today = useToday();
  const closed = useClock((time) => isClosed(shift, time));
  if (closed) return null;

  const which = `${shift.siteName}, ${formatDay(shift.date, today, 'weekday')}, ${shift.startTime}`;
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${which}` });
  // Of one size whatever it says, and kept when the shift fills, so that nothing moves.
  return (
    <View className="flex-row gap-2">
      <Button
        compact
        className="flex-1"
        variant={held || shift.status === 'full' ? 'secondary' : 'primary'}
        disabled={!held && shift.status === 'full'}
        {...named(held ? 'Release place' : 'Claim a place')}
        onPress={() => (held ? release(shift) : claim(shift))}
      />
      {runsIt && (
        <Button
          compact
          variant="quiet"
          {...named('Manage')}
          onPress={() => router.push(`/shifts/${shift.id}`)}
        />
      )}
    </View>
  );
}

/** What a claim adds comes below the buttons, which so stay under the finger. */
export function ShiftCard({ shift }: { shift: Shift }) {
  const { cramped } = useRoom();
  const bookings = bookingsLine(shift);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!cramped && <IconSquare icon={CalendarCheckIcon} />}
        <View className="flex-1 gap-1.5">
          <View
            className={
              cramped ? 'items-start gap-1' : 'flex-row items-center justify-between gap-3'
            }
          >
            <Text variant="strong">{shiftHours(shift)}</Text>
            <Pill {...placesPill(shift)} />
          </View>
          <Text variant="detail">{`${shift.siteName} · ${shift.operatorName}`}</Text>
        </View>
      </View>
      {shift.note !== '' && <Text>{shift.note}</Text>}
      <ShiftActions shift={shift} />
      <Claimants claims={shift.claims} />
      {bookings !== '' && <Text variant="detail">{bookings}</Text>}
    </Card>
  );
}
