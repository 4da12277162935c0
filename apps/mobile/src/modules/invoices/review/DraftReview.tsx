import { type Invoice, invoicesApi } from '@tandem/core/api/invoices';
import { draftProblems, issuerProblems } from '@tandem/core/invoices';
import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { confirm } from '@/theme/feedback/confirm';
import { IconButton } from '@/theme/controls/IconButton';
import { goBack } from '@/theme/layout/navigation';
import { Screen } from '@/theme/layout/Screen';
import { DraftWarnings } from './DraftWarnings';
import { InvoiceAmounts, InvoiceFacts, InvoiceLines } from '../InvoiceParts';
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

/** The last look before a draft gets its number. */
export function DraftReview({ draft, query }: { draft: Invoice; query: Query }) {
  const { issuer } = draft;
  const issuerId = issuerIdOf(draft);
  const asEntry = useEntryGuard(issuerId);
  const overview = useOverview(issuerId).data;
  const ownToday = useToday();
  const today = overview?.today ?? ownToday;
  const [sheet, setSheet] = useState<'issue' | 'details' | null>(null);
  const problems = Object.values(draftProblems(draft, today));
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
            disabled={problems.length > 0}
            onPress={asEntry(() => setSheet(lacksDetails ? 'details' : 'issue'))}
          />
        </>
      }
    >
      <QueryState query={query} />
      <MissingIssuerDetails issuerId={issuerId} issuer={issuer} />
      <DraftWarnings draft={draft} />
      <InvoiceAmounts invoice={draft} label="Total to bill" />
      <InvoiceLines invoice={draft} />
      <InvoiceFacts invoice={draft} issueDate={today} />
      {sheet === 'details' && <IssuerDetailsSheet {...{ issuerId, issuer }} onClose={close} />}
      {sheet === 'issue' && <IssueSheet draft={draft} overview={overview} onClose={close} />}
    </Screen>
  );
}
