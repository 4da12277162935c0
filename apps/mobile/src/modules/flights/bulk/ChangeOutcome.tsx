import type { BulkOutcome } from '@tandem/core/api/flights-bulk';
import { formatDate } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { startTimeOf } from '@tandem/core/flights';
import { useLogbook, usePendingCount } from '@/modules/sync';
import { Card } from '@/theme/content/Card';
import { DetailLine } from '@/theme/content/DetailLine';
import { Text } from '@/theme/content/Text';

/** How many flights a change reaches, and why it leaves the others. */
export function ChangeOutcome({
  outcome: { changed, unchanged, skipped, billed },
}: {
  outcome: BulkOutcome;
}) {
  const { names } = useLogbook();
  const pending = usePendingCount();
  const left = Object.entries({
    'Already so': unchanged,
    'Skipped: solo': skipped.solo,
    'Skipped: flown after you left': skipped.leftOperator,
    'Skipped: on an issued invoice': skipped.billed,
  }).filter(([, count]) => count > 0);
  return (
    <Card bare className="gap-1 p-4">
      <Text variant="strong" role="status">
        {changed === 0 ? 'No flight would change' : `${countOf(changed, 'flight')} will change`}
      </Text>
      {left.map(([label, count]) => (
        <DetailLine key={label} label={label} value={String(count)} />
      ))}
      {billed.map((flight) => (
        <Text key={flight.id} variant="detail">
          {joined(
            formatDate(flight.localDate, 'short'),
            startTimeOf(flight),
            names.get(flight.siteId),
            flight.passengerName,
          )}
        </Text>
      ))}
      {skipped.billed > billed.length && (
        <Text variant="detail">{`and ${skipped.billed - billed.length} earlier`}</Text>
      )}
      {pending > 0 && (
        <Text variant="detail">Flights that have not been sent yet are left out.</Text>
      )}
    </Card>
  );
}
