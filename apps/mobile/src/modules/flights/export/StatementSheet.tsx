import { type FlightFilter, flightsApi } from '@tandem/core/api/flights';
import { localDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { useState } from 'react';
import { sharePdf } from '@/adapters/files/print';
import { currentProfile } from '@/data/account';
import { call } from '@/data/api';
import { now } from '@/data/clock';
import { syncNow, useLogbook, usePendingCount } from '@/modules/sync';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { describeFailure } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { Toggle } from '@/theme/fields/Toggle';
import { Sheet } from '@/theme/layout/Sheet';
import { isFiltering } from '../logbook/use-filter';
import { useTotals } from '../logbook/use-filtered-log';
import { flightsAndAirtime } from '../wording';

/** About a hundred pages. A phone's print engine takes minutes over many more. */
const MAX_LISTED = 5000;

async function shareStatement(filter: FlightFilter, listFlights: boolean) {
  await syncNow();
  const page = await call(flightsApi.statement, {
    query: { ...filter, listFlights: String(listFlights) },
  });
  const name = `experience-${localDate(now(), currentProfile().timezone)}`;
  await sharePdf({ html: new TextDecoder().decode(page), name });
}

export function StatementSheet({ filter, onClose }: { filter: FlightFilter; onClose: () => void }) {
  const totals = useTotals(filter);
  const pending = usePendingCount();
  const hasLicence = useLogbook().documents.some(({ type }) => type === 'licence');
  const [listed, setListed] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const tooLong = (totals?.flights ?? 0) > MAX_LISTED;
  const share = () =>
    shareStatement(filter, listed && !tooLong).then(onClose, (error) =>
      setProblem(describeFailure(error)),
    );
  const scope = isFiltering(filter) ? 'What the filter shows' : 'Your whole log';
  return (
    <Sheet
      title="Statement of experience"
      onClose={onClose}
      problem={problem}
      actions={<Button label="Share PDF" onPress={share} />}
    >
      <Text variant="strong">
        {totals && !totals.onlyOnPhone ? `${scope}: ${flightsAndAirtime(totals)}` : scope}
      </Text>
      <Text colour="muted">
        Totals by year, kind and wing, in Slovene and English, with a line to sign. It names no
        passengers and no money.
      </Text>
      <Toggle
        label="List every flight too"
        value={listed && !tooLong}
        disabled={tooLong}
        onChange={setListed}
      />
      {tooLong && (
        <Text variant="detail">A list holds up to 5,000 flights. Filter by dates to get one.</Text>
      )}
      {!hasLicence && (
        <Notice message="Add your licence under Documents, and its number is printed too." />
      )}
      {pending > 0 && (
        <Notice
          tone="warning"
          message={`It leaves out what has not been sent yet: ${countOf(pending, 'flight')}.`}
        />
      )}
    </Sheet>
  );
}
