import { urgencyOf } from '@tandem/core/alerts';
import { documentsApi, type PilotDocument } from '@tandem/core/api/documents';
import { DOCUMENT_TYPE_LABELS, documentName, seriesOf } from '@tandem/core/documents';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { View } from 'react-native';
import { useProfile } from '@/data/account';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { confirm } from '@/theme/feedback/confirm';
import { DetailLine } from '@/theme/content/DetailLine';
import { Empty } from '@/theme/feedback/Empty';
import { IconButton } from '@/theme/controls/IconButton';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { showToast } from '@/theme/feedback/toast';
import { entryOf, useCalendarRecord } from './calendar';
import { CalendarButton } from './CalendarButton';
import { CalendarEntry } from './CalendarEntry';
import { dropDraft } from './drafts';
import { editDocument, openDocument, renewDocument, showScan } from './navigation';
import { scannedSides, shareAsPdf } from './saved-scans';
import { SavedScan } from './SavedScan';
import { Slot } from './Slot';
import { useDocuments } from './use-documents';
import { daysLeftFigure, describeValidity, expiryFacts } from './wording';

export function DocumentScreen({ id }: { id: string }) {
  const query = useDocuments();
  const document = query.data?.find((one) => one.id === id);
  if (query.data && document) {
    return <Details document={document} series={seriesOf(query.data, document.seriesId)} />;
  }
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
  await send(documentsApi.remove, { params: { id: document.id } });
  goBack('/documents');
  showToast('Document deleted');
  await dropDraft(document.id);
}

function Details({ document, series }: { document: PilotDocument; series: PilotDocument[] }) {
  const { timezone } = useProfile();
  const { daysLeft } = urgencyOf('document', document.expiresOn, useToday());
  const [current = document, ...history] = series;
  const isCurrent = document === current;
  const inCalendar = entryOf(useCalendarRecord(), document) !== undefined;
  const offersCalendar = !inCalendar && daysLeft !== null && daysLeft >= 0;
  const sides = scannedSides(document);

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
      actions={
        isCurrent && (
          <>
            <Button
              variant={offersCalendar || daysLeft === null ? 'secondary' : 'primary'}
              label="Renew"
              onPress={() => renewDocument(document)}
            />
            {offersCalendar && <CalendarButton label="Add to calendar" documents={[document]} />}
          </>
        )
      }
    >
      {isCurrent ? (
        <>
          <LeadBlock
            label={daysLeft === null || daysLeft <= 0 ? 'Status' : 'Expires in'}
            figure={daysLeftFigure(daysLeft)}
            facts={expiryFacts(document, timezone)}
          />
          <CalendarEntry document={document} />
        </>
      ) : (
        <Notice
          icon={ClockCounterClockwiseIcon}
          title="Renewed"
          message={`This one (${describeValidity(document)}) is kept as history.`}
          action={{ label: 'Open the current one', onPress: () => openDocument(current.id) }}
        />
      )}
      <Card>
        {sides.length > 0 && (
          <View className="h-60 flex-row gap-2">
            {sides.map((side) => (
              <Slot
                key={side}
                filled
                label={`Show the ${side}`}
                onPress={() => showScan(document.id, side)}
              >
                <SavedScan document={document} side={side} />
              </Slot>
            ))}
          </View>
        )}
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
