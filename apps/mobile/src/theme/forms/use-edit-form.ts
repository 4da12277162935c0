import { changesBetween, untouchedUpdates } from '@tandem/core/fields';
import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from './use-schema-form';

interface Options<Values, Schema extends z.ZodType<object>> {
  schema: Schema;
  /** The latest copy of what is stored, as the form's values. Untouched fields follow it. */
  saved: Values;
  /** `changes` holds only what the user changed, so that another device's edits stand. */
  onSubmit: (changes: Partial<z.output<Schema>>, all: z.output<Schema>) => unknown;
}

/** The form for anything that is already stored. */
export function useEditForm<Values extends FieldValues, Schema extends z.ZodType<object>>({
  schema,
  saved,
  onSubmit,
}: Options<Values, Schema>) {
  const shown = useRef(saved);
  const form = useSchemaForm({
    schema,
    defaultValues: saved,
    onSubmit: (all, typed) => onSubmit(changesBetween(schema, shown.current, typed), all),
  });

  const { getValues, reset, setValue } = form;
  useEffect(() => {
    if (JSON.stringify(saved) === JSON.stringify(shown.current)) return;
    for (const [path, value] of untouchedUpdates(shown.current, saved, getValues())) {
      setValue(path as FieldPath<Values>, value as never);
    }
    shown.current = saved;
    reset(saved, { keepValues: true, keepErrors: true, keepIsSubmitted: true });
  }, [saved, getValues, reset, setValue]);

  return form;
}
