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
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Loaded } from '@/theme/feedback/Loaded';
import type { PillProps } from '@/theme/content/Pill';
import { Screen } from '@/theme/layout/Screen';
import { entryOf, useCalendarRecord } from './calendar';
import { CalendarButton } from './CalendarButton';
import { ConsentNote } from './ConsentNote';
import { type Draft, hasWork, useDrafts } from './drafts';
import { DOCUMENT_ICONS } from './icons';
import { draftPath, openDocument, scanDocument } from './navigation';
import { sendPendingDrafts } from './saving';
import { useDocuments } from './use-documents';
import { daysLeftFigure, expiryFacts } from './wording';

export function DocumentsScreen() {
  const query = useDocuments();
  const stored = useDrafts().drafts;
  const drafts = stored?.filter(hasWork) ?? [];
  return (
    <Screen
      title="Documents"
      onRefresh={() => Promise.all([sendPendingDrafts(), query.refetch()])}
      actions={<Button icon={CameraIcon} label="Scan a document" onPress={scanDocument} />}
    >
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <Loaded
        // Which documents are fully saved is known only once the drafts have been read.
        query={stored ? query : { ...query, data: undefined }}
        isEmpty={(documents) => documents.length + drafts.length === 0}
        empty={
          <Empty
            icon={IdentificationCardIcon}
            title="No documents yet"
            message="Scan a licence, medical or insurance. Its expiry date is read for you, and you are warned 30, 14 and 3 days before."
          />
        }
      >
        {(documents) => (
          <DocumentList documents={currentDocuments(fullySaved(documents, drafts))} />
        )}
      </Loaded>
      <ConsentNote />
    </Screen>
  );
}

/** The server has a new document's fields before its photos. Until it has all, the draft shows. */
function fullySaved(documents: PilotDocument[], drafts: Draft[]) {
  return documents.filter(({ id }) => !drafts.some((draft) => draft.id === id && !draft.isEdit));
}

function DocumentList({ documents }: { documents: PilotDocument[] }) {
  const today = useToday();
  const { timezone } = useProfile();
  const record = useCalendarRecord();
  const running = documents.filter(({ expiresOn }) => expiresOn && expiresOn >= today);
  const [next] = running;

  return (
    <>
      {next && (
        <LeadBlock
          label={`Next to expire · ${documentName(next)}`}
          figure={daysLeftFigure(urgencyOf('document', next.expiresOn, today).daysLeft)}
          facts={expiryFacts(next, timezone)}
        />
      )}
      {documents.map((document) => (
        <ItemCard
          key={document.id}
          icon={DOCUMENT_ICONS[document.type]}
          title={documentName(document)}
          detail={joined(
            document.expiresOn && formatDate(document.expiresOn, 'short'),
            entryOf(record, document) ? 'in calendar' : document.number,
          )}
          pill={urgencyOf('document', document.expiresOn, today)}
          onPress={() => openDocument(document.id)}
        />
      ))}
      {running.some((document) => !entryOf(record, document)) && (
        <CalendarButton compact variant="quiet" label="Add all to calendar" documents={running} />
      )}
    </>
  );
}

function stateOf({ pending, refusal }: Draft): { detail: string; pill: PillProps } {
  if (refusal) return { detail: refusal, pill: { label: 'Refused', tone: 'danger' } };
  return pending
    ? { detail: 'Saves when there is a connection', pill: { label: 'Pending', tone: 'warning' } }
    : { detail: 'Tap to finish it', pill: { label: 'Not saved', tone: 'accent' } };
}

function DraftCard({ draft }: { draft: Draft }) {
  const { type, title } = draft.values;
  const name = type ? documentName({ type, title }) : 'New document';
  return (
    <ItemCard
      icon={type ? DOCUMENT_ICONS[type] : ScanIcon}
      title={draft.isEdit ? `Changes to ${name}` : name}
      {...stateOf(draft)}
      onPress={() => router.push(draftPath(draft.id))}
    />
  );
}
