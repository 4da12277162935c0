import { urgencyOf } from '@tandem/core/alerts';
import type { PilotDocument } from '@tandem/core/api/documents';
import { DOCUMENT_TYPE_LABELS, documentName, seriesOf } from '@tandem/core/documents';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { queueWrite, useLogbook } from '@/modules/sync';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { DetailLine } from '@/theme/content/DetailLine';
import { Empty } from '@/theme/feedback/Empty';
import { IconButton } from '@/theme/controls/IconButton';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { showToast } from '@/theme/feedback/toast';
import { CalendarEntry } from '../calendar/CalendarEntry';
import { dropDraft } from '../drafts/store';
import { editDocument, openDocument } from '../navigation';
import { isUnsentRenewal, useDocuments } from '../use-documents';
import { DocumentActions } from './DocumentActions';
import { HistoryNotice, SuccessorNotice, UnsentNotice } from './DocumentNotices';
import { shareAsPdf } from './saved-scans';
import { ScanPreviews } from './ScanPreviews';
import { daysLeftFigure, describeValidity, expiryFacts } from './wording';

export function DocumentScreen({ id }: { id: string }) {
  const query = useDocuments();
  const document = query.data?.find((one) => one.id === id);
  if (document) return <Details key={id} document={document} />;
  return (
    <Screen title="Document" back="/documents">
      <Loaded query={query}>
        {() => (
          <Empty
            icon={IdentificationCardIcon}
            title="This document is gone"
            message="It has been deleted, perhaps on another phone."
          />
        )}
      </Loaded>
    </Screen>
  );
}

async function askAndDelete(document: PilotDocument, [current, earlier]: PilotDocument[]) {
  const afterwards = earlier
    ? ' The one that it renewed becomes current again.'
    : ' So do its alerts and calendar event.';
  const agreed = await confirm({
    title: `Delete ${documentName(document)}?`,
    message: `The document and its scans go for good.${document === current ? afterwards : ''}`,
    action: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  await queueWrite({ kind: 'deleteDocument', subjectId: document.id });
  goBack('/documents');
  showToast('Document deleted');
  await dropDraft(document.id);
}

function Details({ document }: { document: PilotDocument }) {
  const logbook = useLogbook();
  const series = seriesOf(logbook.documents, document.seriesId).filter(
    (other) => other === document || !isUnsentRenewal(logbook, other),
  );
  const { timezone } = useProfile();
  const { daysLeft } = urgencyOf('document', document.expiresOn, useToday());
  const [current = document, ...history] = series;
  const isCurrent = document === current;

  return (
    <Screen
      title={documentName(document)}
      back="/documents"
      tools={
        <>
          <IconButton icon={ExportIcon} label="Share as PDF" onPress={() => shareAsPdf(document)} />
          <IconButton icon={PencilSimpleIcon} label="Edit" onPress={() => editDocument(document)} />
          <IconButton
            icon={TrashIcon}
            label="Delete"
            onPress={() => askAndDelete(document, series)}
          />
        </>
      }
      actions={isCurrent && <DocumentActions document={document} daysLeft={daysLeft} />}
    >
      <UnsentNotice document={document} />
      {isCurrent ? (
        <>
          <LeadBlock
            label={daysLeft === null || daysLeft <= 0 ? 'Status' : 'Expires in'}
            figure={daysLeftFigure(daysLeft)}
            facts={expiryFacts(document, timezone)}
          />
          <SuccessorNotice document={document} />
          <CalendarEntry document={document} />
        </>
      ) : (
        <HistoryNotice document={document} current={current} />
      )}
      <Card>
        <ScanPreviews document={document} />
        <DetailLine label="Type" value={DOCUMENT_TYPE_LABELS[document.type]} />
        <DetailLine label="Number" value={document.number} />
      </Card>
      {isCurrent && history.length > 0 && <History documents={history} />}
    </Screen>
  );
}

function History({ documents }: { documents: PilotDocument[] }) {
  return (
    <>
      <SectionLabel>History</SectionLabel>
      {documents.map((document) => (
        <ItemCard
          key={document.id}
          icon={ClockCounterClockwiseIcon}
          iconTone="neutral"
          title={`${documentName(document)}, ${describeValidity(document)}`}
          detail={document.number}
          onPress={() => openDocument(document.id)}
        />
      ))}
    </>
  );
}
