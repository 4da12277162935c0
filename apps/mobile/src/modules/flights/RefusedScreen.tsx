import { formatDate } from '@tandem/core/dates';
import { joined } from '@tandem/core/fields';
import { isCreation, type Logbook, type QueuedWrite } from '@tandem/core/sync';
import { type Href, router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { currentSync, useSyncState } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { Empty } from '@/theme/feedback/Empty';
import { List } from '@/theme/lists/List';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { flightDetail, flightTitle } from './wording';

const KINDS: Record<QueuedWrite['kind'], { title: string; list?: Href }> = {
  addSite: { title: 'New site', list: '/sites' },
  editSite: { title: 'Change to a site', list: '/sites' },
  addContact: { title: 'New operator', list: '/contacts' },
  editContact: { title: 'Change to an operator', list: '/contacts' },
  addEquipment: { title: 'New gear' },
  logFlights: { title: 'New flight' },
  editFlight: { title: 'Change to a flight' },
  deleteFlight: { title: 'Deleting a flight' },
  fillWeather: { title: 'Weather of a flight' },
  markReviewAsked: { title: 'Review ask' },
};

/** Of a whole day, the row that the server named. */
function subjectOf(write: QueuedWrite) {
  if (write.kind !== 'logFlights') return write.subjectId;
  const [path = ''] = Object.keys(write.refusal?.fields ?? {});
  return write.entries[Number(/^flights\.(\d+)/.exec(path)?.[1] ?? 0)]?.id ?? '';
}

function describe(write: QueuedWrite, { flights, names }: Logbook) {
  const id = subjectOf(write);
  const flight = flights.find((each) => each.id === id);
  const { title, list } = KINDS[write.kind];
  const count = write.kind === 'logFlights' ? write.entries.length : 1;
  const mendable = flight && ['logFlights', 'editFlight'].includes(write.kind);
  const place: Href | undefined = mendable ? `/flights/${id}` : list;
  return {
    title: count > 1 ? `A day of ${count} flights` : title,
    subject: flight
      ? joined(
          flightTitle(flight, names),
          formatDate(flight.localDate, 'day'),
          flightDetail(flight),
        )
      : names.get(id),
    mendAt: write.refusal?.code === 'planRequired' ? '/plan' : place,
  };
}

async function discard(write: QueuedWrite) {
  const agreed = await confirm({
    title: 'Discard this?',
    message: isCreation(write)
      ? 'It exists only on this device, and will be gone for good.'
      : 'Only this change goes. What was saved before it stays.',
    action: 'Discard',
    destructive: true,
  });
  if (agreed) await currentSync().discard(write.id);
}

function RefusedCard({ write, logbook }: { write: QueuedWrite; logbook: Logbook }) {
  const { title, subject, mendAt } = describe(write, logbook);
  const retry = () => currentSync().retry(({ id }) => id === write.id);
  return (
    <Card bare className="gap-1 p-4">
      <Text variant="strong">{title}</Text>
      {subject ? <Text variant="detail">{subject}</Text> : null}
      <Text colour="danger">{write.refusal?.message}</Text>
      <ButtonBar className="pt-2">
        <Button compact variant="secondary" label="Discard" onPress={() => discard(write)} />
        <Button compact variant="secondary" label="Try again" onPress={retry} />
        {mendAt && <Button compact label="Mend" onPress={() => router.push(mendAt)} />}
      </ButtonBar>
    </Card>
  );
}

export function RefusedScreen() {
  const { writes, logbook } = useSyncState();
  return (
    <Screen title="Refused changes" back="/logbook" scroll={false}>
      <List
        items={writes.filter(({ refusal }) => refusal)}
        keyOf={({ id }) => id}
        renderItem={(write) => <RefusedCard write={write} logbook={logbook} />}
        empty={
          <Empty
            icon={CheckCircleIcon}
            title="Nothing is refused"
            message="A change that the server turns down waits here, with its reason."
          />
        }
      />
    </Screen>
  );
}
