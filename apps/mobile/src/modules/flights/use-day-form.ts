import {
  copiedDown,
  dayForm,
  type FollowingField,
  ownedUnder,
  rowAfter,
  type TypedDay,
} from '@tandem/core/flights';
import { changedFields } from '@tandem/core/sync';
import { type FieldPath, useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '@/theme/forms/use-schema-form';

export function useDayForm(
  defaultValues: TypedDay,
  onSubmit: (parsed: z.output<typeof dayForm>) => Promise<void>,
) {
  const form = useSchemaForm({ schema: dayForm, defaultValues, onSubmit });
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: 'rows' });

  function copyDown() {
    const day = form.getValues();
    copiedDown(day).forEach((row, index) => {
      for (const [name, value] of Object.entries(changedFields(day.rows[index] ?? {}, row))) {
        const path = `rows.${index}.${name}` as FieldPath<TypedDay>;
        form.setValue(path, value, { shouldValidate: form.getFieldState(path).invalid });
      }
    });
  }

  /** The pilot has set this cell: it stops following the row above, and those below follow it. */
  function noteEdit(index: number, name: FollowingField) {
    const own = form.getValues(`rows.${index}.own`);
    if (!own.includes(name)) form.setValue(`rows.${index}.own`, [...own, name]);
    copyDown();
  }

  function addRow() {
    const day = form.getValues();
    const last = day.rows.at(-1);
    if (last) append(rowAfter(last, day.intervalMin), { shouldFocus: false });
  }

  /** Changes no other row, now or at the next copying down. */
  function removeRow(index: number) {
    const day = form.getValues();
    const [above, below] = [day.rows[index - 1], day.rows[index + 1]];
    if (above && below) {
      form.setValue(`rows.${index + 1}.own`, ownedUnder(above, below, day.intervalMin));
    }
    remove(index);
  }

  return { ...form, rows, addRow, removeRow, copyDown, noteEdit };
}

export type DayForm = ReturnType<typeof useDayForm>;
