import { invoicesApi, payment, voiding } from '@tandem/core/api/invoices';
import type { IssuedInvoice } from '@tandem/core/invoices';
import { send } from '@/data/api';
import { useToday } from '@/data/clock';
import { Button } from '@/theme/controls/Button';
import { DateField } from '@/theme/fields/DateField';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Notice } from '@/theme/feedback/Notice';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { showInvoice } from '../use-invoice';

interface Props {
  invoice: IssuedInvoice;
  onClose: () => void;
}

export async function undoPayment({ id, number }: IssuedInvoice) {
  showInvoice(await send(invoicesApi.undoPayment, { params: { id } }));
  showToast(`${number} marked unpaid`);
}

export function PaidSheet({ invoice, onClose }: Props) {
  const form = useSchemaForm({
    schema: payment,
    defaultValues: { paidOn: useToday() },
    async onSubmit(body) {
      showInvoice(await send(invoicesApi.markPaid, { params: { id: invoice.id }, body }));
      onClose();
      showToast(`${invoice.number} marked paid`, { undo: () => undoPayment(invoice) });
    },
  });
  return (
    <Sheet
      title={`Mark ${invoice.number} paid`}
      onClose={onClose}
      problem={form.problem}
      actions={<Button label="Save payment" onPress={form.submit} />}
    >
      <DateField control={form.control} name="paidOn" label="Paid on" />
    </Sheet>
  );
}

export function VoidSheet({ invoice, onClose }: Props) {
  const form = useSchemaForm({
    schema: voiding,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      showInvoice(await send(invoicesApi.void, { params: { id: invoice.id }, body }));
      onClose();
    },
  });
  return (
    <Sheet
      title={`Void ${invoice.number}?`}
      onClose={onClose}
      problem={form.problem}
      actions={
        <>
          <Button variant="secondary" label="Keep it" onPress={onClose} />
          <Button variant="danger" label="Void invoice" onPress={form.submit} />
        </>
      }
    >
      <Text>
        This cannot be undone. The invoice keeps its number, its flights can be billed again, and
        you get a numbered cancellation to send.
      </Text>
      {invoice.status === 'paid' && (
        <Notice
          tone="warning"
          message="It has been paid. Refund the money, or mark its corrected copy paid."
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Printed on the cancellation."
      />
    </Sheet>
  );
}
