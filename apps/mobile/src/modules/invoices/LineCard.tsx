import { joined } from '@tandem/core/fields';
import { daysFlown, type LineContent, linePrice } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { ItemCard } from '@/theme/content/ItemCard';
import { formatDays } from './wording';

export function LineCard({ line }: { line: LineContent }) {
  const days = daysFlown([line]);
  const quantity = `${line.qty} × ${formatEuros(line.unitPrice)}`;
  return (
    <ItemCard
      title={line.description}
      detail={joined(quantity, days && formatDays(days))}
      amount={formatEuros(linePrice(line))}
    />
  );
}
