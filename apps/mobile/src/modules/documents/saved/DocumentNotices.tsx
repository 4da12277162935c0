import type { PilotDocument } from '@tandem/core/api/documents';
import { documentName, findSuccessor } from '@tandem/core/documents';
import { isCreation, isDocumentSave } from '@tandem/core/sync';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { newId } from '@/adapters/system/ids';
import { useToday } from '@/data/clock';
import { withPlan } from '@/data/plan';
import { askAndDiscard, queueWrite, useLogbook, useSyncState } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Notice } from '@/theme/feedback/Notice';
import { goBack } from '@/theme/layout/navigation';
import { editDocument, openDocument } from '../navigation';
import { unsentRenewalOf } from '../use-documents';
import { describeValidity } from './wording';

interface Props {
  document: PilotDocument;
}

const moveToSeries = withPlan(({ id }: PilotDocument, seriesId: string) =>
  queueWrite({ kind: 'editDocument', subjectId: id, fields: { seriesId }, files: {} }),
);

/** Says that a save waits or was refused. With a signal it waits too briefly to be worth a word. */
export function UnsentNotice({ document }: Props) {
  const { writes, failure } = useSyncState();
  const saves = writes.filter((write) => isDocumentSave(write) && write.subjectId === document.id);
  const refusal = saves.find((save) => save.refusal)?.refusal;
  if (saves.length === 0 || (!refusal && failure === null)) return null;
  const isNew = saves.some(isCreation);
  const discard = {
    label: isNew ? 'Discard' : 'Discard changes',
    onPress: async () => (await askAndDiscard(saves)) && isNew && goBack('/documents'),
  };
  if (!refusal) {
    const message = 'It is safe on this device, and is saved as soon as the server can be reached.';
    return (
      <Notice
        tone="warning"
        icon={CloudSlashIcon}
        title="Pending"
        message={message}
        action={discard}
      />
    );
  }
  const mend = { label: 'Mend', onPress: () => editDocument(document) };
  return (
    <>
      <Notice tone="danger" title="Refused" message={refusal.message} action={mend} />
      <Button compact variant="quiet" className="-my-2" {...discard} />
    </>
  );
}

/** Points to a renewal that waits, or to another document that seems to be the renewal. */
export function SuccessorNotice({ document }: Props) {
  const logbook = useLogbook();
  const today = useToday();
  const waiting = unsentRenewalOf(logbook, document);
  if (waiting) {
    return (
      <Notice
        icon={ArrowsClockwiseIcon}
        title="Its renewal is not saved yet"
        message="This one is warned of until it is."
        action={{ label: 'Open the renewal', onPress: () => openDocument(waiting.id) }}
      />
    );
  }
  const successor = findSuccessor(logbook.documents, document, today);
  if (!successor) return null;
  return (
    <Notice
      icon={ArrowsClockwiseIcon}
      title="Has this been replaced?"
      message={`You also have ${documentName(successor)}, ${describeValidity(successor)}. If that is its renewal, this one becomes history and its warnings end.`}
      action={{
        label: 'Yes, it is replaced',
        onPress: () => moveToSeries(successor, document.seriesId),
      }}
    />
  );
}

export function HistoryNotice({ document, current }: Props & { current: PilotDocument }) {
  return (
    <>
      <Notice
        icon={ClockCounterClockwiseIcon}
        title="Renewed"
        message={`This one (${describeValidity(document)}) is kept as history.`}
        action={{ label: 'Open the current one', onPress: () => openDocument(current.id) }}
      />
      <Button
        compact
        variant="quiet"
        label="Keep as a separate document"
        className="-my-2"
        onPress={() => moveToSeries(document, newId())}
      />
    </>
  );
}
