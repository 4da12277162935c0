import { USUAL_DAYS_TO_PAY } from '@tandem/core/invoices';
import { DateField } from '@/theme/fields/DateField';
import { TextField } from '@/theme/fields/TextField';
import type { DraftControl } from './draft-values';

export function TermsSection({ control }: { control: DraftControl }) {
  const day = { control, clearable: true };
  return (
    <>
      <TextField
        control={control}
        name="paymentDays"
        kind="whole"
        label="Days to pay"
        placeholder={String(USUAL_DAYS_TO_PAY)}
        hint="Kept for this recipient."
      />
      <DateField {...day} name="dueDate" label="Due date" placeholder="By the days to pay" />
      <DateField
        {...day}
        name="serviceFrom"
        label="First day of service"
        placeholder="First flight, or day of issue"
      />
      <DateField
        {...day}
        name="serviceTo"
        label="Last day of service"
        placeholder="Last flight, or day of issue"
      />
      <TextField
        control={control}
        name="note"
        kind="notes"
        label="Note on the invoice"
        placeholder="Optional, such as an order number"
      />
    </>
  );
}
