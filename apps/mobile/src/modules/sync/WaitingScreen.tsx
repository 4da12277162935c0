import { isCreation, isUnsentWork, type Logbook, type QueuedWrite } from '@tandem/core/sync';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { Card } from '@/theme/content/Card';
import { ItemCard } from '@/theme/content/ItemCard';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { ButtonBar } from '@/theme/controls/ButtonBar';
import { confirm } from '@/theme/feedback/confirm';
import { Empty } from '@/theme/feedback/Empty';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { showToast } from '@/theme/feedback/toast';
import { Screen } from '@/theme/layout/Screen';
import { List } from '@/theme/lists/List';
import { describeWrite, isOvertaken } from './describe-write';
import { currentSync, mendRefused, queueWrite, syncNow, useSyncState } from './store';
import { PENDING } from './unsent-pill';

interface CardProps {
  write: QueuedWrite;
  logbook: Logbook;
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
  if (!agreed) return;
  // An earlier try may have reached the server unanswered.
  if (write.kind === 'addDocument')
    await queueWrite({ kind: 'deleteDocument', subjectId: write.subjectId });
  else await currentSync().discard(({ id }) => id === write.id);
}

function RefusedCard({ write, logbook }: CardProps) {
  const { subjectId, title, name, place } = describeWrite(write, logbook);
  const mendAt = write.refusal?.code === 'planRequired' ? '/plan' : place;
  const retry = () => currentSync().retry(({ id }) => id === write.id);

  async function mend() {
    if (write.refusal?.code !== 'flightBilled') return mendAt && router.push(mendAt);
    await mendRefused(subjectId);
    showToast('What the invoice shows went back. Your other changes stay');
  }

  return (
    <Card bare className="gap-1 p-4">
      <Text variant="strong">{title}</Text>
      {name ? <Text variant="detail">{name}</Text> : null}
      <Text colour="danger">{write.refusal?.message}</Text>
      <ButtonBar className="pt-2">
        <Button compact variant="secondary" label="Discard" onPress={() => discard(write)} />
        <Button compact variant="secondary" label="Try again" onPress={retry} />
        {mendAt && <Button compact label="Mend" onPress={mend} />}
      </ButtonBar>
    </Card>
  );
}

function PendingCard({ write, logbook }: CardProps) {
  const { title, name, place } = describeWrite(write, logbook);
  const open = place && (() => router.push(place));
  return <ItemCard title={title} detail={name} pill={PENDING} onPress={open || undefined} />;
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
        renderItem={(write) =>
          write.refusal ? (
            <RefusedCard write={write} logbook={logbook} />
          ) : (
            <PendingCard write={write} logbook={logbook} />
          )
        }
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
