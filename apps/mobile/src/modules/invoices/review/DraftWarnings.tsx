import { type Invoice, invoicesApi, missingFee } from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { prefilledFee } from '@tandem/core/flights';
import { draftWarnings, flightsAtFullPrice } from '@tandem/core/invoices';
import { useState } from 'react';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { currentLogbook } from '@/modules/sync';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { FormSheet } from '@/theme/layout/FormSheet';
import { Notice } from '@/theme/feedback/Notice';
import { showInvoice } from '../use-invoice';

function FeeSheet({ draft, onClose }: { draft: Invoice; onClose: () => void }) {
  const [lacking] = useState(flightsAtFullPrice(draft.lines, 'noFee').length);
  const form = useSchemaForm({
    schema: missingFee,
    defaultValues: { pilotFee: prefilledFee(currentLogbook(), draft.recipientOperatorId ?? '') },
    async onSubmit(body) {
      showInvoice(await send(invoicesApi.setMissingFee, { params: { id: draft.id }, body }));
      onClose();
    },
  });
  return (
    <FormSheet title="Your fee" form={form} saveLabel="Save fee" onClose={onClose}>
      <TextField
        control={form.control}
        name="pilotFee"
        kind="decimal"
        label="My fee, €"
        hint={`What ${draft.recipientName} pays you for a flight. It is saved on ${countOf(lacking, 'flight')} in your logbook too.`}
      />
    </FormSheet>
  );
}

export function DraftWarnings({ draft }: { draft: Invoice }) {
  const [asksFee, setAsksFee] = useState(false);
  const setFee = { label: 'Set my fee', onPress: withPlan(() => setAsksFee(true)) };
  return (
    <>
      {draftWarnings(draft).map(({ topic, ...wording }) => (
        <Notice
          key={topic}
          tone="warning"
          {...wording}
          action={topic === 'noFee' ? setFee : undefined}
        />
      ))}
      {asksFee && <FeeSheet draft={draft} onClose={() => setAsksFee(false)} />}
    </>
  );
}
