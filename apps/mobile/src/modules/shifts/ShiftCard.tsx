import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { freePlaces, holdsPlace, isClosed, shiftHours } from '@tandem/core/shifts';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { View } from 'react-native';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { useClock } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { useRunsOperator } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { IconSquare } from '@/theme/content/Icon';
import { Pill, type PillProps } from '@/theme/content/Pill';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { useRoom } from '@/theme/layout/use-room';

function pillOf(shift: Shift): PillProps {
  if (shift.status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (shift.status === 'full') return { label: 'Full' };
  return { label: `${freePlaces(shift)} of ${shift.places} free`, tone: 'good' };
}

const claim = ({ id }: Shift) => send(shiftsApi.claim, { params: { id } });

async function release(shift: Shift) {
  await send(shiftsApi.release, { params: { id: shift.id } });
  showToast('Place released', { undo: withPlan(() => claim(shift)) });
}

async function cancel({ id, claims }: Shift) {
  const told =
    claims.length > 0 ? `${countOf(claims.length, 'pilot')} will be told, and its` : 'Its';
  const agreed = await confirm({
    title: 'Cancel this shift?',
    message: `${told} reservations go back to confirmed. This cannot be undone.`,
    action: 'Cancel shift',
    cancel: 'Keep shift',
    destructive: true,
  });
  if (agreed) await send(shiftsApi.cancel, { params: { id } });
}

function ShiftActions({ shift }: { shift: Shift }) {
  const held = holdsPlace(shift, useProfile().id);
  const runsIt = useRunsOperator(shift.operatorId);
  const closed = useClock((time) => isClosed(shift, time));
  const claimable = !held && shift.status === 'open';
  if (closed || !(held || runsIt || claimable)) return null;

  const which = `${shift.siteName}, ${formatDate(shift.date, 'weekday')}, ${shift.startTime}`;
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${which}` });
  return (
    <ButtonBar>
      {runsIt && (
        <Button
          compact
          variant="secondary"
          {...named('Cancel shift')}
          onPress={() => cancel(shift)}
        />
      )}
      {/* One button for both, so that the second half of a double tap cannot undo the first. */}
      {(held || claimable) && (
        <Button
          compact
          variant={held ? 'secondary' : 'primary'}
          {...named(held ? 'Release place' : 'Claim a place')}
          onPress={held ? () => release(shift) : withPlan(() => claim(shift))}
        />
      )}
    </ButtonBar>
  );
}

export function ShiftCard({ shift }: { shift: Shift }) {
  const { id: ownId } = useProfile();
  const { cramped } = useRoom();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!cramped && <IconSquare icon={CalendarCheckIcon} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong">{shiftHours(shift)}</Text>
            <Pill {...pillOf(shift)} />
          </View>
          <Text variant="detail">{`${shift.siteName} · ${shift.operatorName}`}</Text>
        </View>
      </View>
      {shift.note !== '' && <Text>{shift.note}</Text>}
      {shift.claims.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {shift.claims.map(({ pilotId, name }) => (
            <View key={pilotId} className="max-w-full">
              {pilotId === ownId ? (
                <Pill label={`${name} (you)`} tone="accent" />
              ) : (
                <Pill label={name} />
              )}
            </View>
          ))}
        </View>
      )}
      <ShiftActions shift={shift} />
    </Card>
  );
}
