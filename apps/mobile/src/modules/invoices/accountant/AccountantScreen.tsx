import { invoicesApi } from '@tandem/core/api/invoices';
import type { CsvDialect } from '@tandem/core/csv';
import { addMonths, type DateRange, type IsoDate, monthRange } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { calendarPeriod } from '@tandem/core/statistics';
import { useState } from 'react';
import { useToday } from '@/data/clock';
import { useApi } from '@/data/queries';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Chips } from '@/theme/controls/Chips';
import { Loaded } from '@/theme/feedback/Loaded';
import { optionsOf } from '@/theme/fields/choice';
import { FieldShell } from '@/theme/fields/FieldShell';
import { MomentInput } from '@/theme/fields/MomentInput';
import { Screen } from '@/theme/layout/Screen';
import { type IssuerId, listHref } from '../issuer';
import { sharePeriodPdf, sharePeriodZip } from './share-period';

const DIALECTS = optionsOf<CsvDialect>({ semicolon: 'Semicolons, 85,50', comma: 'Commas, 85.50' });

function usualPeriods(today: IsoDate): (DateRange & { label: string })[] {
  const intoQuarter = (Number(today.slice(5, 7)) - 1) % 3;
  const monthsAgo = (months: number) => monthRange(addMonths(today, -months));
  return [
    { label: 'This month', ...monthsAgo(0) },
    { label: 'Last month', ...monthsAgo(1) },
    {
      label: 'Last quarter',
      from: monthsAgo(intoQuarter + 3).from,
      to: monthsAgo(intoQuarter + 1).to,
    },
    { label: 'This year', ...calendarPeriod('year', today) },
    { label: 'Last year', ...calendarPeriod('year', today, -1) },
  ];
}

function PeriodChoice({
  days,
  onChange,
}: {
  days: DateRange;
  onChange: (days: DateRange) => void;
}) {
  const periods = usualPeriods(useToday());
  const { from, to } = days;
  // Moving one end past the other takes that one along.
  const end = (label: string, value: IsoDate, moved: (day: IsoDate) => DateRange) => (
    <FieldShell label={label}>
      <MomentInput
        mode="date"
        {...{ label, value }}
        onChange={(day) => day && onChange(moved(day))}
      />
    </FieldShell>
  );
  return (
    <>
      <Chips
        label="Period"
        options={periods.map(({ label }) => ({ value: label, label }))}
        value={periods.find((period) => period.from === from && period.to === to)?.label}
        onChange={(chosen) => onChange(periods.find(({ label }) => label === chosen) ?? days)}
      />
      {end('First day', from, (day) => ({ from: day, to: day > to ? day : to }))}
      {end('Last day', to, (day) => ({ from: day < from ? day : from, to: day }))}
    </>
  );
}

export function AccountantScreen({ issuerId }: { issuerId: IssuerId }) {
  const today = useToday();
  const [days, setDays] = useState(() => calendarPeriod('month', today, -1));
  const [dialect, setDialect] = useState<CsvDialect>('semicolon');
  const period = { issuerId, from: days.from, to: days.to };
  const summary = useApi(invoicesApi.periodSummary, { query: period }, { keepPrevious: true });
  const isEmpty = summary.data?.invoices === 0 && summary.data.cancellations === 0;

  return (
    <Screen
      title="For the accountant"
      back={listHref(issuerId)}
      actions={
        <>
          <Button
            variant="secondary"
            label="Share PDF"
            disabled={isEmpty}
            onPress={() => sharePeriodPdf(period)}
          />
          <Button
            label="Share zip"
            disabled={isEmpty}
            onPress={() => sharePeriodZip(period, dialect)}
          />
        </>
      }
    >
      <Loaded query={summary}>
        {({ invoices, cancellations, netTotal, vatTotal, grossTotal }) => (
          <LeadBlock
            label={joined(
              countOf(invoices, 'invoice'),
              cancellations > 0 && countOf(cancellations, 'cancellation'),
            )}
            figure={formatEuros(grossTotal)}
            facts={[
              { label: 'Net', value: formatEuros(netTotal) },
              { label: 'VAT', value: formatEuros(vatTotal) },
            ]}
          />
        )}
      </Loaded>
      <Text colour="muted">
        {isEmpty
          ? 'Nothing was issued or voided on these days. Choose another period.'
          : 'The PDF holds every document. The zip holds the register for a spreadsheet, and each document as e-SLOG.'}
      </Text>
      <PeriodChoice days={days} onChange={setDays} />
      <FieldShell label="Register's format">
        <Chips label="Register's format" options={DIALECTS} value={dialect} onChange={setDialect} />
      </FieldShell>
    </Screen>
  );
}
