import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@tandem/core/api/errors';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeFailure } from '../feedback/failure';
import { isOnScreen } from '../fields/use-field';

interface Options<Values, Schema extends z.ZodType> {
  /** Core's schema, which reads what was typed. */
  schema: Schema;
  defaultValues: Values;
  /** What it throws is shown: an API error's `fields` beside them, anything else as `problem`. */
  onSubmit: (parsed: z.output<Schema>, typed: Values) => unknown;
}

/** Every message in react-hook-form's tree of errors, with its path. */
function flatten(errors: object, prefix = ''): [string, string][] {
  return Object.entries(errors).flatMap(([key, child]: [string, { message?: unknown } | null]) => {
    if (!child) return [];
    if (typeof child.message === 'string') return [[prefix + key, child.message]];
    return flatten(child, `${prefix}${key}.`);
  });
}

/** Give `control` to each field, `submit` to the button and `problem` to the screen or sheet. */
export function useSchemaForm<Values extends FieldValues, Schema extends z.ZodType>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Schema>) {
  type Parsed = z.output<Schema>;
  const [problem, setProblem] = useState<string | null>(null);
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<Parsed, FieldValues>) as Resolver<
      Values,
      unknown,
      Parsed
    >,
  });

  function showInvalid(errors: object) {
    const unseen = flatten(errors).find(([path]) => !isOnScreen(form.control, path));
    setProblem(unseen?.[1] ?? null);
  }

  function showFailure(error: unknown) {
    const fields = Object.entries((isApiError(error) && error.fields) || {});
    fields.forEach(([path, message], index) => {
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
    });
    const unseen = fields.find(([path]) => !isOnScreen(form.control, path));
    setProblem(fields.length === 0 ? describeFailure(error) : (unseen?.[1] ?? null));
  }

  async function save(parsed: Parsed) {
    if (stage.current === 'saving') return;
    stage.current = 'saving';
    setProblem(null);
    try {
      await onSubmit(parsed, form.getValues());
      stage.current = 'saved';
    } catch (error) {
      stage.current = 'editing';
      showFailure(error);
    }
  }

  // Navigation is queued, so a screen that leaves from `onSubmit` goes a moment after it returns.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change' && stage.current === 'saved') stage.current = 'editing';
        },
      }),
    [subscribe],
  );

  return {
    ...form,
    problem,
    submit: () => form.handleSubmit(save, showInvalid)(),
    hasUnsavedWork: () => stage.current === 'editing',
  };
}
