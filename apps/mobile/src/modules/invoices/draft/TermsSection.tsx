import { USUAL_DAYS_TO_PAY } from '@tandem/core/invoices';
import { DateField } from '@/theme/fields/DateField';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';
import { Text } from '@/theme/content/Text';
import type { DraftControl } from './draft-values';

export function TermsSection({
  control,
  chargesVat,
}: {
  control: DraftControl;
  chargesVat: boolean;
}) {
  return (
    <>
      {chargesVat ? (
        <>
          <TextField control={control} name="vatRate" kind="decimal" label="VAT rate, %" />
          <SwitchField control={control} name="pricesIncludeVat" label="Prices include VAT" />
        </>
      ) : (
        <Text variant="detail">No VAT is charged, and the invoice says why.</Text>
      )}
      <DateField
        clearable
        control={control}
        name="dueDate"
        label="Due date"
        placeholder={`${USUAL_DAYS_TO_PAY} days after issue`}
      />
      <DateField
        clearable
        control={control}
        name="serviceFrom"
        label="First day of service"
        placeholder="First flight, or day of issue"
      />
      <DateField
        clearable
        control={control}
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
