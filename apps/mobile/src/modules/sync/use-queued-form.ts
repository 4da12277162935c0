import type { Write } from '@tandem/core/sync';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { newId } from '@/adapters/system/ids';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { queueWrite } from './store';

interface Options<Values, Schema extends z.ZodType> extends AddingProps {
  schema: Schema;
  defaultValues: Values;
  /** Of what is being edited. Left out, the form adds something new. */
  id?: string;
  writeOf: (subjectId: string, fields: z.output<Schema>) => Write;
}

/** The form of a sheet that saves through the queue, and so with no signal too. */
export function useQueuedForm<Values extends FieldValues, Schema extends z.ZodType>({
  id,
  writeOf,
  onSaved,
  onClose,
  ...form
}: Options<Values, Schema>) {
  const [subjectId] = useState(() => id ?? newId());
  return useSchemaForm({
    ...form,
    async onSubmit(fields) {
      await queueWrite(writeOf(subjectId, fields));
      onSaved?.(subjectId);
      onClose();
    },
  });
}
