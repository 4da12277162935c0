import type { InvoiceOverview } from '@tandem/core/api/invoices';
import { isVatPayer, NOTHING_TO_BILL } from '@tandem/core/invoices';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ExplainedError } from '@/adapters/explained-error';
import { Button } from '@/theme/controls/Button';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { draftForm, type DraftValues, pricingValues, recipientValues } from './draft-values';
import { FlightsSection } from './FlightsSection';
import { FreeLines } from './FreeLines';
import { type IssuerId, listHref } from '../issuer';
import { MissingIssuerDetails } from '../IssuerDetails';
import { RecipientSection } from './RecipientSection';
import { monthToBill, type RecipientChoice } from './recipients';
import { RunningTotal } from './RunningTotal';
import { TermsSection } from './TermsSection';
import { type FlightSource, NO_FLIGHTS, useChosenFlights } from './use-chosen-flights';
import { useSaveDraft } from './use-save-draft';

interface Props {
  title: string;
  issuerId: IssuerId;
  overview: InvoiceOverview;
  /** Left out, saving makes a new draft. */
  draftId?: string;
  values: DraftValues;
  month: string;
  flights: FlightSource;
  /** How many flights the invoice that is being revised has. */
  flightsBefore?: number;
}

export function DraftForm({ title, issuerId, overview, ...start }: Props) {
  const { issuer } = overview;
  const [month, setMonth] = useState(start.month);
  const save = useSaveDraft(issuerId, start.draftId);
  const form = useSchemaForm({
    schema: draftForm,
    defaultValues: start.values,
    async onSubmit(fields): Promise<void> {
      if (!flights.data)
        throw flights.error ?? new ExplainedError('The flights have not loaded yet');
      if (flights.data.length + fields.lines.length === 0)
        throw new ExplainedError(NOTHING_TO_BILL);
      await save({ ...fields, flightIds: flights.data.map(({ id }) => id) });
    },
  });
  const { control } = form;
  const operatorId = useWatch({ control, name: 'recipientOperatorId' });
  const sale = { issuerId, recipientOperatorId: operatorId || undefined };
  const flights = useChosenFlights(sale, start.flights);
  useLeaveGuard({
    ...form,
    formState: { isDirty: form.formState.isDirty || flights.isPickedByHand },
  });

  function chooseRecipient({ recipient, flights: passengersFlights }: RecipientChoice) {
    const pricing = recipient.vatRate ? pricingValues(recipient) : {};
    const values = { ...form.getValues(), ...recipientValues(recipient), ...pricing };
    form.reset(values, { keepDefaultValues: true });

    if (passengersFlights) return flights.setSource({ picked: passengersFlights });
    if (values.recipientOperatorId === operatorId || 'invoiceId' in flights.source) return;
    const toBill = monthToBill(overview, values.recipientOperatorId || null);
    setMonth(toBill);
    flights.setSource(values.recipientOperatorId ? { month: toBill } : NO_FLIGHTS);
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
          <Button label="Review" onPress={form.submit} />
        </>
      }
    >
      <MissingIssuerDetails issuerId={issuerId} issuer={issuer} />
      <RecipientSection {...{ control, issuerId, overview }} onChoose={chooseRecipient} />
      <FlightsSection
        {...{ sale, overview, month, flights }}
        flightsBefore={start.flightsBefore}
        onMonth={setMonth}
      />
      <FreeLines control={control} />
      <TermsSection control={control} chargesVat={isVatPayer(issuer)} />
      <Notice message="Invoices here are for payment by bank transfer. In Slovenia one paid in cash or by card needs fiscal verification, which this app does not do." />
    </Screen>
  );
}
