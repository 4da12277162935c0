import type { ImportPreview, ImportProblem } from '@tandem/core/api/imports';
import { formatDate, formatMinutes } from '@tandem/core/dates';
import { countOf, joined } from '@tandem/core/fields';
import { earningsOf } from '@tandem/core/flights';
import { formatEuros } from '@tandem/core/money';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/theme/content/Card';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { Button } from '@/theme/controls/Button';
import { Notice } from '@/theme/feedback/Notice';
import { someOf } from './wording';

const PROBLEMS_AT_FIRST = 5;
const PROBLEMS_AT_A_TIME = 100;

export function PreviewTotals({
  preview: { added, minutes, dates, alreadyThere },
}: {
  preview: ImportPreview;
}) {
  const facts = dates && [
    { label: 'Airtime', value: formatMinutes(minutes) },
    { label: 'From', value: formatDate(dates.from, 'short') },
    { label: 'To', value: formatDate(dates.to, 'short') },
  ];
  return (
    <>
      <LeadBlock label="Flights to add" figure={added.toLocaleString('en')} facts={facts ?? []} />
      {alreadyThere > 0 && (
        <Notice
          message={`Already in your logbook, and not added again: ${countOf(alreadyThere, 'flight')}.`}
        />
      )}
    </>
  );
}

export function RowProblems({ problems }: { problems: ImportProblem[] }) {
  const [shown, setShown] = useState(PROBLEMS_AT_FIRST);
  if (problems.length === 0) return null;
  return (
    <Card bare className="gap-2 p-4">
      <Text
        variant="strong"
        colour="danger"
      >{`${countOf(problems.length, 'row')} cannot be read`}</Text>
      {problems.slice(0, shown).map(({ row, sheet, message }) => (
        <View key={`${sheet} ${row}`} accessible>
          <Text variant="caption">{joined(sheet, `Row ${row}`)}</Text>
          <Text variant="detail">{message}</Text>
        </View>
      ))}
      {problems.length > shown && (
        <Button
          compact
          variant="secondary"
          label="Show more"
          onPress={() => setShown(shown + PROBLEMS_AT_A_TIME)}
        />
      )}
      <Text variant="detail">
        You can mend them and import the file again. Only what is new comes in.
      </Text>
    </Card>
  );
}

export function FirstFlights({ flights }: { flights: ImportPreview['firstFlights'] }) {
  if (flights.length === 0) return null;
  return (
    <>
      <SectionLabel>The first flights</SectionLabel>
      {flights.map((flight, index) => {
        const { kind, date, time, site, durationMin, passengerName, wing } = flight;
        const earnings = earningsOf(flight);
        const airtime = durationMin === null ? 'airtime unknown' : formatMinutes(durationMin);
        return (
          <ItemCard
            key={index}
            title={joined(site, kind === 'solo' ? 'solo' : passengerName)}
            detail={joined(formatDate(date, 'short'), time ?? 'time unknown', airtime, wing)}
            amount={earnings === null ? undefined : formatEuros(earnings)}
          />
        );
      })}
    </>
  );
}

export function WhatElseChanges({ preview }: { preview: ImportPreview }) {
  const { newNames, sharedWith, passedOverRows, passedOverSheets } = preview;
  const lists = Object.entries({
    'New sites': newNames.site,
    'New wings': newNames.wing,
    'New harnesses': newNames.harness,
    'New operators': newNames.operator,
    'Operators that will see their flights': sharedWith,
    'Rows passed over as headings or totals': passedOverRows,
    'Sheets passed over': passedOverSheets,
  }).filter(([, items]) => items.length > 0);
  if (lists.length === 0) return null;
  return (
    <Card bare className="gap-2 p-4">
      {lists.map(([label, items]) => (
        <View key={label} accessible>
          <Text variant="detail">{label}</Text>
          <Text>{someOf(items)}</Text>
        </View>
      ))}
    </Card>
  );
}
