import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { newId } from '@/adapters/system/ids';
import type { AddingProps } from '@/theme/fields/AddablePickerField';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { type AccountWrite, queueWrite } from './store';

interface Options<Values, Schema extends z.ZodType> extends AddingProps {
  schema: Schema;
  /** From the latest copy. Untouched fields follow it. */
  defaultValues: Values;
  /** Of what is being edited. Left out, the form adds something new. */
  id?: string;
  writeOf: (
    subjectId: string,
    all: z.output<Schema>,
    changes: Partial<z.output<Schema>>,
  ) => AccountWrite;
}

/** The form of a sheet that saves through the outbox, and so with no signal too. */
export function useQueuedForm<Values extends FieldValues, Schema extends z.ZodType<object>>({
  schema,
  defaultValues,
  id,
  writeOf,
  onSaved,
  onClose,
}: Options<Values, Schema>) {
  const [subjectId] = useState(() => id ?? newId());
  return useEditForm({
    schema,
    saved: defaultValues,
    async onSubmit(changes, all) {
      await queueWrite(writeOf(subjectId, all, changes));
      onSaved?.(subjectId);
      onClose();
    },
  });
}
