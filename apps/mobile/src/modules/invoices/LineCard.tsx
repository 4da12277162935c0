import { joined } from '@tandem/core/fields';
import { daysFlown, isStray, type LineContent, linePrice } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { Icon } from '@/theme/content/Icon';
import { ItemCard } from '@/theme/content/ItemCard';
import { formatDays } from './wording';

interface Props {
  line: LineContent;
  /** Given while an operator's invoice can still change. Only its own flights have a fee. */
  onFee?: (flightIds: string[]) => void;
}

export function LineCard({ line, onFee }: Props) {
  const days = daysFlown([line]);
  const quantity = `${line.qty} × ${formatEuros(line.unitPrice)}`;
  const theirs = line.flights.filter((flight) => !isStray(flight)).map(({ id }) => id);
  const changeFee = onFee && theirs.length > 0 ? () => onFee(theirs) : undefined;
  return (
    <ItemCard
      title={line.discount ? `Discount: ${line.description}` : line.description}
      detail={joined(quantity, days && formatDays(days))}
      amount={formatEuros(linePrice(line))}
      trailing={changeFee && <Icon icon={PencilSimpleIcon} colour="muted" />}
      onPress={changeFee}
    />
  );
}
