import { joined } from '@tandem/core/fields';
import { clockChangeNote, type DayRow, tidyTime } from '@tandem/core/flights';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { useLogbook } from '@/modules/sync';
import { Card } from '@/theme/content/Card';
import { Icon } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';
import { FieldNote } from '@/theme/fields/FieldShell';
import { timezoneOfSite } from '../timezone';
import { type Columns, useColumns } from './columns';
import { GridCell } from './GridCell';
import { RowDetails } from './RowDetails';
import { cellOf, type DayForm } from './use-day-form';

/** The day's flights, a row each. */
export function DayGrid({ form }: { form: DayForm }) {
  const [date, operatorId, rows] = useWatch({
    control: form.control,
    name: ['date', 'operatorId', 'rows'],
  });
  const columns = useColumns(operatorId !== '' || rows.some(({ pilotFee }) => pilotFee !== ''));
  return (
    <Card bare className="overflow-hidden">
      <View aria-hidden className="flex-row flex-wrap py-1.5 pl-11">
        {columns.map(({ column, style }) => (
          <Text
            key={column.name}
            variant="label"
            style={style}
            className={column.name === 'passengerName' ? 'pl-1' : 'text-center'}
          >
            {column.heading}
          </Text>
        ))}
      </View>
      {form.rows.map(({ id, ...initial }, index) => (
        <GridRow
          key={id}
          {...{ form, index, date, columns }}
          row={rows[index] ?? initial}
          above={rows[index - 1]}
          first={rows[0]}
        />
      ))}
    </Card>
  );
}

interface RowProps {
  form: DayForm;
  index: number;
  date: string;
  columns: Columns;
  row: DayRow;
  above: DayRow | undefined;
  first: DayRow | undefined;
}

function GridRow({ form, index, date, columns, row, above, first }: RowProps) {
  const { names, sites } = useLogbook();
  const errors = useFormState({ control: form.control, name: `rows.${index}` }).errors.rows?.[
    index
  ];
  const [open, setOpen] = useState(false);
  if (!open && (errors?.passengerPhone ?? errors?.notes)) setOpen(true);

  const cells = columns.filter(({ column }) => row.kind !== 'solo' || !column.tandemOnly);
  const changed = (name: 'siteId' | 'wingId') =>
    above && above[name] !== row[name] && names.get(row[name]);
  const clock = { date, time: tidyTime(row.time) };
  const note = joined(
    changed('siteId'),
    changed('wingId'),
    clockChangeNote(clock, timezoneOfSite(sites, row.siteId)),
  );
  const faults = cells.flatMap(({ column }) => {
    const message = errors?.[column.name]?.message;
    return message ? `${column.label}: ${message}` : [];
  });

  return (
    <View className="border-t border-line">
      <View className="flex-row">
        <Pressable
          role="button"
          aria-label={`${open ? 'Less' : 'More'} of flight ${index + 1}`}
          aria-expanded={open}
          className="min-h-11 w-11 flex-row flex-wrap content-center items-center justify-center gap-0.5 active:opacity-60"
          onPress={() => setOpen(!open)}
        >
          <Text variant="caption" colour="accent-text">
            {index + 1}
          </Text>
          <Icon
            icon={open ? CaretUpIcon : CaretDownIcon}
            colour="accent-text"
            size={12}
            weight="bold"
          />
        </Pressable>
        <View className="flex-1 flex-row flex-wrap items-center">
          {cells.map(({ column, style }) => (
            <GridCell
              key={column.name}
              {...cellOf(form, index, column.name, column.label)}
              {...{ column, style }}
              standsOut={
                column.name !== 'time' &&
                row.own.some((name) => name === column.name && row[name] !== first?.[name])
              }
            />
          ))}
          {row.kind === 'solo' && (
            <Text colour="muted" className="pl-2">
              Solo
            </Text>
          )}
        </View>
      </View>
      {(note !== '' || faults.length > 0) && (
        <View className="pb-2 pl-11 pr-3">
          <FieldNote hint={note} error={faults.join('\n')} />
        </View>
      )}
      {open && <RowDetails form={form} index={index} isTandem={row.kind !== 'solo'} />}
    </View>
  );
}
