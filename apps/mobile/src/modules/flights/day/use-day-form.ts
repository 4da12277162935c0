import { countOf } from '@tandem/core/fields';
import {
  copiedDown,
  dayForm,
  type DayRow,
  hasTyping,
  isFollowing,
  keptAsTheyAre,
  type TypedDay,
  withOneFee,
  withRowCount,
} from '@tandem/core/flights';
import { useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { confirm } from '@/theme/feedback/confirm';
import { useSchemaForm } from '@/theme/forms/use-schema-form';

export type RowField = Exclude<keyof DayRow, 'own'>;

interface Options {
  defaultValues: TypedDay;
  onSubmit: (parsed: z.output<typeof dayForm>) => Promise<void>;
  /** The form itself does not report added and removed rows as the pilot's doing. */
  onRowsChanged: (day: TypedDay) => void;
}

export function useDayForm({ onRowsChanged, ...options }: Options) {
  const form = useSchemaForm({ schema: dayForm, ...options });
  const { control, getValues, setValue } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'rows' });

  /** Sets only the cells that differ, so that the one being typed in keeps its place. */
  function show(wanted: DayRow[]) {
    const shown = getValues('rows');
    wanted.forEach((row, index) => {
      for (const name of Object.keys(row) as (keyof DayRow)[]) {
        if (row[name] === shown[index]?.[name]) continue;
        const path = `rows.${index}.${name}` as const;
        setValue(path, row[name], { shouldValidate: form.getFieldState(path).invalid });
      }
    });
  }

  const copyDown = () => show(copiedDown(getValues()));

  /** The pilot has set this cell: it stops following, and other rows may follow it. */
  function noteEdit(index: number, name: RowField) {
    if (!isFollowing(name)) return;
    const own = getValues(`rows.${index}.own`);
    if (!own.includes(name)) setValue(`rows.${index}.own`, [...own, name]);
    copyDown();
  }

  async function setRowCount(count: number) {
    const day = getValues();
    const dropped = day.rows.slice(count);
    const question = {
      title: `Remove the last ${countOf(dropped.length, 'flight')}?`,
      message: 'What you typed there goes too.',
      action: 'Remove',
      destructive: true,
    };
    if (dropped.some(hasTyping) && !(await confirm(question))) return;
    if (dropped.length > 0) remove(dropped.map((_, index) => count + index));
    else append(withRowCount(day, count).slice(day.rows.length), { shouldFocus: false });
    onRowsChanged(getValues());
  }

  function removeRow(index: number) {
    remove(index);
    show(keptAsTheyAre(getValues()));
    onRowsChanged(getValues());
  }

  const setFees = (fee: string) => show(withOneFee(getValues('rows'), fee));

  return { ...form, rows, setRowCount, removeRow, copyDown, noteEdit, setFees };
}

export type DayForm = ReturnType<typeof useDayForm>;

/** Joins a field to one cell of the day. */
export function cellOf(
  { control, noteEdit }: DayForm,
  index: number,
  name: RowField,
  label: string,
) {
  return {
    control,
    label,
    name: `rows.${index}.${name}` as const,
    accessibilityLabel: `Flight ${index + 1}: ${label}`,
    onEdit: () => noteEdit(index, name),
  };
}
