import { isUnsentWork, type Logbook, type QueuedWrite } from '@tandem/core/sync';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { Card } from '@/theme/content/Card';
import { ItemCard } from '@/theme/content/ItemCard';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { Empty } from '@/theme/feedback/Empty';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';
import { Screen } from '@/theme/layout/Screen';
import { List } from '@/theme/lists/List';
import { describeWrite, isOvertaken } from './describe-write';
import { askAndDiscard } from './discard';
import { currentSync, syncNow, useSyncState } from './store';
import { PENDING } from './unsent-pill';

function WriteCard({ write, logbook }: { write: QueuedWrite; logbook: Logbook }) {
  const { subjectId, title, name, place } = describeWrite(write, logbook);
  const { refusal } = write;
  if (!refusal) {
    const open = place ? () => router.push(place) : undefined;
    return <ItemCard title={title} detail={name} pill={PENDING} onPress={open} />;
  }
  const mendAt = refusal.code === 'planRequired' ? '/plan' : place;
  const discard = () => askAndDiscard([write]);
  const retry = () => currentSync().retry(({ id }) => id === write.id);

  async function mend() {
    if (refusal?.code !== 'flightBilled') return mendAt && router.push(mendAt);
    await currentSync().mend(subjectId);
    showToast('What the invoice shows went back. Your other changes stay');
  }

  return (
    <Card bare className="gap-1 p-4">
      <Text variant="strong">{title}</Text>
      {name ? <Text variant="detail">{name}</Text> : null}
      <Text colour="danger">{refusal.message}</Text>
      <ButtonBar className="pt-2">
        <Button compact variant="secondary" label="Discard" onPress={discard} />
        <Button compact variant="secondary" label="Try again" onPress={retry} />
        {mendAt && <Button compact label="Mend" onPress={mend} />}
      </ButtonBar>
    </Card>
  );
}

export function WaitingScreen() {
  const { writes, logbook, failure } = useSyncState();
  const refused = writes.filter(({ refusal }) => refusal);
  const pending = writes.filter(
    (write) => !write.refusal && isUnsentWork(write) && !isOvertaken(write, logbook),
  );
  const isHeldUp = failure !== null && pending.length > 0;
  return (
    <Screen title="Waiting to be sent" scroll={false}>
      <List
        items={[...refused, ...pending]}
        keyOf={({ id }) => id}
        onRefresh={syncNow}
        header={
          isHeldUp && (
            <Notice
              title={isOffline(failure) ? 'No connection' : describeFailure(failure)}
              message="These are safe on this device, and the app keeps trying to send them."
              action={{ label: 'Try now', onPress: syncNow }}
            />
          )
        }
        renderItem={(write) => <WriteCard write={write} logbook={logbook} />}
        empty={
          <Empty
            icon={CheckCircleIcon}
            title="Nothing is waiting"
            message="A change that has not reached the server, or that it turned down, shows here."
          />
        }
      />
    </Screen>
  );
}
