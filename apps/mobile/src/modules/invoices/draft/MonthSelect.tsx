import type { InvoiceOverview } from '@tandem/core/api/invoices';
import { addMonths, formatDate, monthOf } from '@tandem/core/dates';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Select } from '@/theme/fields/Select';

const MONTHS_OFFERED = 36;

interface Props {
  label: string;
  overview: InvoiceOverview;
  /** `YYYY-MM`. */
  value: string;
  onChange: (month: string) => void;
}

export function MonthSelect({ label, overview, value, onChange }: Props) {
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    monthOf(addMonths(overview.today, -back)),
  );
  const months = [...new Set([value, ...recent, ...overview.unbilled.map(({ month }) => month)])];
  const options = months
    .sort()
    .reverse()
    .map((month) => ({ value: month, label: formatDate(month, 'month') }));
  return (
    <FieldShell label={label}>
      <Select label={label} options={options} value={value} onChange={onChange} />
    </FieldShell>
  );
}
