import { urgencyOf } from '@tandem/core/alerts';
import type { PilotDocument } from '@tandem/core/api/documents';
import { formatDate } from '@tandem/core/dates';
import { currentDocuments, documentName } from '@tandem/core/documents';
import { joined } from '@tandem/core/fields';
import { router } from 'expo-router';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { OutboxNotice, unsentPill, useLogbook } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { CalendarButton } from '../calendar/CalendarButton';
import { entryOf, useCalendarRecord } from '../calendar/record';
import { type Draft, hasWork } from '../drafts/draft';
import { useDrafts } from '../drafts/store';
import { documentIcon } from '../icons';
import { draftPath, openDocument, scanDocument } from '../navigation';
import { isUnsentRenewal, useDocuments } from '../use-documents';
import { ConsentNote } from './ConsentNote';
import { daysLeftFigure, expiryFacts } from './wording';

export function DocumentsScreen() {
  const query = useDocuments();
  const drafts = useDrafts().drafts?.filter(hasWork) ?? [];
  return (
    <Screen
      title="Documents"
      onRefresh={query.refetch}
      actions={<Button icon={CameraIcon} label="Scan a document" onPress={scanDocument} />}
    >
      <OutboxNotice about="documents" />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <Loaded
        query={query}
        isEmpty={(documents) => documents.length + drafts.length === 0}
        empty={
          <Empty
            icon={IdentificationCardIcon}
            title="No documents yet"
            message="Scan a licence, medical, insurance or any dated paper, or choose its PDF. The expiry date is read for you, and you are warned 30, 14 and 3 days before."
          />
        }
      >
        {(documents) => <DocumentList documents={documents} />}
      </Loaded>
      <ConsentNote />
    </Screen>
  );
}

function DocumentList({ documents }: { documents: PilotDocument[] }) {
  const today = useToday();
  const { timezone } = useProfile();
  const record = useCalendarRecord();
  const logbook = useLogbook();
  // The document that is being renewed stays in view until its renewal is safely saved.
  const renewals = documents.filter((document) => isUnsentRenewal(logbook, document));
  const current = currentDocuments(documents.filter((document) => !renewals.includes(document)));
  const isRunning = ({ expiresOn }: PilotDocument) => expiresOn !== null && expiresOn >= today;
  const next = current.find(isRunning);
  const running = currentDocuments(documents).filter(isRunning);

  return (
    <>
      {next && (
        <LeadBlock
          label={`Next to expire · ${documentName(next)}`}
          figure={daysLeftFigure(urgencyOf('document', next.expiresOn, today).daysLeft)}
          facts={expiryFacts(next, timezone)}
        />
      )}
      {[...renewals, ...current].map((document) => (
        <ItemCard
          key={document.id}
          icon={documentIcon(document.type)}
          title={documentName(document)}
          detail={joined(
            document.expiresOn && formatDate(document.expiresOn, 'short'),
            entryOf(record, document.seriesId)?.date === document.expiresOn
              ? 'in calendar'
              : document.number,
          )}
          pill={
            unsentPill(logbook.unsent.get(document.id)) ??
            urgencyOf('document', document.expiresOn, today)
          }
          onPress={() => openDocument(document.id)}
        />
      ))}
      {running.some((document) => !entryOf(record, document.seriesId)) && (
        <CalendarButton compact variant="quiet" label="Add all to calendar" documents={running} />
      )}
    </>
  );
}

function DraftCard({ draft }: { draft: Draft }) {
  const { type, title } = draft.values;
  const name = type ? documentName({ type, title }) : 'New document';
  return (
    <ItemCard
      icon={type ? documentIcon(type) : ScanIcon}
      title={draft.isEdit ? `Changes to ${name}` : name}
      detail="Tap to finish it"
      pill={{ label: 'Not saved', tone: 'accent' }}
      onPress={() => router.push(draftPath(draft.id))}
    />
  );
}
