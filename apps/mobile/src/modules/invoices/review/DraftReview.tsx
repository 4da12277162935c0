import { type Invoice, invoicesApi } from '@tandem/core/api/invoices';
import {
  asChosen,
  draftProblems,
  flightsOn,
  issuerProblems,
  lacksFee,
  vatQuestions,
} from '@tandem/core/invoices';
import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { IconButton } from '@/theme/controls/IconButton';
import { Notice } from '@/theme/feedback/Notice';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { DraftContent } from './DraftContent';
import { InvoiceFacts } from '../InvoiceParts';
import { issuerIdOf, listHref, useEntryGuard, useOverview } from '../issuer';
import { IssuerDetailsSheet, MissingIssuerDetails } from '../IssuerDetails';
import { IssueSheet } from './IssueSheet';
import { type Query, QueryState } from '../Waiting';

async function deleteDraft(draft: Invoice) {
  const agreed = await confirm({
    title: 'Delete this draft?',
    message: 'Its flights stay in the logbook, ready to bill.',
    action: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  await send(invoicesApi.remove, { params: { id: draft.id } });
  goBack(listHref(issuerIdOf(draft)));
}

interface Props {
  draft: Invoice;
  query: Query;
  /** Issue got no answer, and the draft has not been read again since. */
  isInDoubt: boolean;
  onNoAnswer: () => void;
}

/** The last look before a draft gets its number. */
export function DraftReview({ draft, query, isInDoubt, onNoAnswer }: Props) {
  const { issuer } = draft;
  const issuerId = issuerIdOf(draft);
  const asEntry = useEntryGuard(issuerId);
  const overview = useOverview(issuerId).data;
  const ownToday = useToday();
  const today = overview?.today ?? ownToday;
  const [sheet, setSheet] = useState<'issue' | 'details' | null>(null);
  const problems = Object.values({
    ...vatQuestions(issuer, asChosen(draft)),
    ...draftProblems(draft, today),
  });
  const lacksDetails = Object.keys(issuerProblems(issuer)).length > 0;
  const close = () => setSheet(null);

  return (
    <Screen
      title="Review"
      aside={draft.recipientName}
      back={listHref(issuerId)}
      tools={
        <IconButton icon={TrashIcon} label="Delete draft" onPress={() => deleteDraft(draft)} />
      }
      problem={problems.map((problem) => `${problem}.`).join(' ')}
      actions={
        <>
          <Button
            variant="secondary"
            label="Edit"
            onPress={asEntry(() => router.push(`/invoices/${draft.id}/edit`))}
          />
          <Button
            label="Issue invoice"
            disabled={problems.length > 0 || flightsOn(draft.lines).some(lacksFee)}
            onPress={asEntry(() => setSheet(lacksDetails ? 'details' : 'issue'))}
          />
        </>
      }
    >
      {isInDoubt ? (
        <Notice
          tone="warning"
          title="This may have been issued"
          message="No answer came. The app keeps checking, and shows the invoice as soon as it knows."
        />
      ) : (
        <QueryState query={query} />
      )}
      <MissingIssuerDetails issuerId={issuerId} issuer={issuer} />
      <DraftContent draft={draft} />
      <InvoiceFacts invoice={draft} issueDate={today} />
      {sheet === 'details' && <IssuerDetailsSheet {...{ issuerId, issuer }} onClose={close} />}
      {sheet === 'issue' && <IssueSheet {...{ draft, overview, onNoAnswer }} onClose={close} />}
    </Screen>
  );
}
