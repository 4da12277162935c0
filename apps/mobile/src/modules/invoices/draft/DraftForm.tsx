import {
  type FeeAnswer,
  type Invoice,
  type InvoiceOverview,
  invoicesApi,
} from '@tandem/core/api/invoices';
import { lacksFee, NOTHING_TO_BILL } from '@tandem/core/invoices';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ExplainedError } from '@/adapters/explained-error';
import { send } from '@/data/api';
import { Button } from '@/theme/controls/Button';
import { Notice } from '@/theme/feedback/Notice';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { Screen } from '@/theme/layout/Screen';
import { FeeSheet } from '../FeeSheet';
import { type IssuerId, listHref } from '../issuer';
import { MissingIssuerDetails } from '../IssuerDetails';
import { draftForm, type DraftValues, recipientValues } from './draft-values';
import { FlightsSection } from './FlightsSection';
import { FreeLines } from './FreeLines';
import { RecipientSection } from './RecipientSection';
import { findKnown, monthToBill, type RecipientChoice } from './recipients';
import { RunningTotal } from './RunningTotal';
import { TermsSection } from './TermsSection';
import { type FlightSource, useAwaitingInvoice, useChosenFlights } from './use-chosen-flights';
import { useSaveDraft } from './use-save-draft';
import { VatSection } from './VatSection';

interface Props {
  title: string;
  issuerId: IssuerId;
  overview: InvoiceOverview;
  /** The draft that is edited, or the void invoice that is copied. */
  original?: Invoice;
  values: DraftValues;
  month: string;
}

/** A recipient's flights never stay on for the next one, unless an earlier invoice lists them. */
function sourceFor(operatorId: string, month: string, original: Invoice | undefined): FlightSource {
  if (original && (!operatorId || operatorId === original.recipientOperatorId)) {
    return { kind: 'invoice', invoiceId: original.id };
  }
  return operatorId ? { kind: 'month', month } : { kind: 'passenger' };
}

export function DraftForm({ title, issuerId, overview, original, values, ...start }: Props) {
  const { issuer } = overview;
  const [month, setMonth] = useState(start.month);
  const [fee, setFee] = useState<{ flightIds: string[]; thenReview?: boolean } | null>(null);
  const save = useSaveDraft(issuerId, original?.status === 'void' ? undefined : original);
  const form = useEditForm({
    schema: draftForm(issuer),
    saved: values,
    async onSubmit(changes, all): Promise<void> {
      if (!flights.data)
        throw flights.error ?? new ExplainedError('The flights have not loaded yet');
      if (flights.data.length + all.lines.length === 0) throw new ExplainedError(NOTHING_TO_BILL);
      await save(changes, { ...all, flightIds: flights.data.map(({ id }) => id) });
    },
  });
  const { control, formState } = form;
  const [recipientOperatorId, recipientName] = useWatch({
    control,
    name: ['recipientOperatorId', 'recipientName'],
  });
  const sale = { issuerId, recipientOperatorId: recipientOperatorId || undefined };
  const awaiting = useAwaitingInvoice(issuerId, overview);
  const flights = useChosenFlights(sourceFor(values.recipientOperatorId, month, original), {
    sale,
    recipientName,
    awaiting,
  });
  const isDirty = formState.isDirty || flights.source.kind === 'picked';
  useLeaveGuard({ ...form, formState: { isDirty } });

  function chooseRecipient({ recipient, flights: waiting }: RecipientChoice) {
    const chosen = recipientValues(recipient);
    form.reset({ ...form.getValues(), ...chosen }, { keepDefaultValues: true });
    const operatorId = chosen.recipientOperatorId;
    const toBill = operatorId && !original ? monthToBill(overview, operatorId) : month;
    setMonth(toBill);
    flights.setSource(sourceFor(operatorId, toBill, waiting ? undefined : original));
  }

  function review() {
    const flightIds = (flights.data ?? []).filter(lacksFee).map(({ id }) => id);
    return flightIds.length > 0 ? setFee({ flightIds, thenReview: true }) : form.submit();
  }

  async function saveFee(answer: FeeAnswer) {
    const body = { ...answer, recipientOperatorId, flightIds: fee?.flightIds ?? [] };
    flights.reprice((await send(invoicesApi.setFlightFees, { body })).items);
    setFee(null);
    if (fee?.thenReview) await form.submit();
  }

  return (
    <Screen
      title={title}
      aside={issuerId && issuer.name}
      back={listHref(issuerId)}
      problem={form.problem}
      actions={
        <>
          <RunningTotal control={control} issuer={issuer} flights={flights.data} />
          <Button label="Review" onPress={review} />
        </>
      }
    >
      <MissingIssuerDetails issuerId={issuerId} issuer={issuer} />
      <RecipientSection
        {...{ control, issuerId, overview, month }}
        awaiting={awaiting.data ?? []}
        onChoose={chooseRecipient}
      />
      <VatSection control={control} issuer={issuer} />
      <FlightsSection
        {...{ sale, overview, month, flights, original }}
        onMonth={setMonth}
        onFee={(flightIds) => setFee({ flightIds })}
      />
      <FreeLines
        control={control}
        usual={findKnown(overview, { recipientOperatorId, recipientName })?.usualLines ?? []}
      />
      <TermsSection control={control} />
      <Notice message="Invoices here are for payment by bank transfer. In Slovenia one paid in cash or by card needs fiscal verification, which this app does not do." />
      {fee && (
        <FeeSheet
          {...{ recipientOperatorId, recipientName }}
          count={fee.flightIds.length}
          onAnswer={saveFee}
          onClose={() => setFee(null)}
        />
      )}
    </Screen>
  );
}
