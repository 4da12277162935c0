import type { FlightFilter } from '@tandem/core/api/flights';
import type { CsvDialect } from '@tandem/core/csv';
import { useState } from 'react';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Chips } from '@/theme/controls/Chips';
import { describeFailure } from '@/theme/feedback/failure';
import { optionsOf } from '@/theme/fields/choice';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Sheet } from '@/theme/layout/Sheet';
import { isFiltering } from '../logbook/use-filter';
import { exportCsv } from './export-csv';

const DIALECTS = optionsOf<CsvDialect>({ semicolon: 'Semicolons, 85,50', comma: 'Commas, 85.50' });

const SUITS: Record<CsvDialect, string> = {
  semicolon: 'Opens straight away in a spreadsheet set up for continental Europe.',
  comma: 'For spreadsheets set to English, and for most other programs.',
};

const SCOPES = optionsOf({ filter: 'What the filter shows', whole: 'The whole log' });

export function ExportSheet({ filter, onClose }: { filter: FlightFilter; onClose: () => void }) {
  const [dialect, setDialect] = useState<CsvDialect>('semicolon');
  const [scope, setScope] = useState<'filter' | 'whole'>('filter');
  const [problem, setProblem] = useState<string | null>(null);
  const run = () =>
    exportCsv(dialect, scope === 'filter' ? filter : {}).then(onClose, (error) =>
      setProblem(describeFailure(error)),
    );
  return (
    <Sheet
      title="Export CSV"
      onClose={onClose}
      problem={problem}
      actions={<Button label="Export" onPress={run} />}
    >
      {isFiltering(filter) ? (
        <FieldShell label="Flights">
          <Chips label="Flights" options={SCOPES} value={scope} onChange={setScope} />
        </FieldShell>
      ) : (
        <Text>Your whole log, with any flights that are still pending.</Text>
      )}
      <FieldShell label="Format" hint={SUITS[dialect]}>
        <Chips label="Format" options={DIALECTS} value={dialect} onChange={setDialect} />
      </FieldShell>
    </Sheet>
  );
}
