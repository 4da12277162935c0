import { isApiError } from '@tandem/core/api/errors';
import {
  type Invoice,
  type InvoiceOverview,
  invoicesApi,
  issueOptions,
} from '@tandem/core/api/invoices';
import { formatEuros } from '@tandem/core/money';
import { useState } from 'react';
import { send } from '@/data/api';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { showInvoice } from '../use-invoice';

interface Props {
  /** As it was reviewed. A change that arrives while the sheet is open does not count. */
  draft: Invoice;
  overview: InvoiceOverview | undefined;
  onClose: () => void;
  /** The server may have issued it all the same. */
  onNoAnswer: () => void;
}

export function IssueSheet({ overview, onClose, onNoAnswer, ...props }: Props) {
  const [draft] = useState(props.draft);
  const form = useSchemaForm({
    schema: issueOptions,
    defaultValues: { firstNumber: '1' },
    async onSubmit({ firstNumber }) {
      const issued = await send(invoicesApi.issue, {
        params: { id: draft.id },
        query: {
          reviewed: draft.revision ?? undefined,
          firstNumber: firstNumber === 1 ? undefined : firstNumber,
        },
      }).catch((error: unknown) => {
        if (isApiError(error) && (error.status === 0 || error.status >= 500)) onNoAnswer();
        throw error;
      });
      showInvoice(issued);
      showToast(`Invoice ${issued.number} issued`);
    },
  });
  return (
    <Sheet
      title={
        overview?.hasIssuedThisYear ? `Issue as ${overview.nextNumber}?` : 'Issue this invoice?'
      }
      onClose={onClose}
      problem={form.problem}
      actions={
        <>
          <Button variant="secondary" label="Not yet" onPress={onClose} />
          <Button label="Issue" onPress={form.submit} />
        </>
      }
    >
      <Text>
        {`${draft.recipientName} is billed ${formatEuros(draft.grossTotal)}. Once issued, the invoice cannot be changed, only voided.`}
      </Text>
      {overview?.hasIssuedThisYear === false && (
        <TextField
          control={form.control}
          name="firstNumber"
          kind="whole"
          label={`First number of ${overview.today.slice(0, 4)}`}
          hint="If you have issued invoices elsewhere this year, carry on from the last one."
        />
      )}
    </Sheet>
  );
}
