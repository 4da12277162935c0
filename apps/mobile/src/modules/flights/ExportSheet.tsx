import type { CsvDialect } from '@tandem/core/csv';
import { useState } from 'react';
import { Button } from '@/theme/controls/Button';
import { Chips } from '@/theme/controls/Chips';
import { describeFailure } from '@/theme/feedback/failure';
import { optionsOf } from '@/theme/fields/choice';
import { FieldShell } from '@/theme/fields/FieldShell';
import { Sheet } from '@/theme/layout/Sheet';
import { Text } from '@/theme/content/Text';
import { exportCsv } from './export-csv';

const DIALECTS = optionsOf<CsvDialect>({ semicolon: 'Semicolons, 85,50', comma: 'Commas, 85.50' });

const SUITS: Record<CsvDialect, string> = {
  semicolon: 'Opens straight away in a spreadsheet set up for continental Europe.',
  comma: 'For spreadsheets set to English, and for most other programs.',
};

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const [dialect, setDialect] = useState<CsvDialect>('semicolon');
  const [problem, setProblem] = useState<string | null>(null);
  const run = () => exportCsv(dialect).then(onClose, (error) => setProblem(describeFailure(error)));
  return (
    <Sheet
      title="Export CSV"
      onClose={onClose}
      problem={problem}
      actions={<Button label="Export" onPress={run} />}
    >
      <Text>Your whole log, whatever the filter, with any flights that are still pending.</Text>
      <FieldShell label="Format" hint={SUITS[dialect]}>
        <Chips label="Format" options={DIALECTS} value={dialect} onChange={setDialect} />
      </FieldShell>
    </Sheet>
  );
}
