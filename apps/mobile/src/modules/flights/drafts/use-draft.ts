import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSyncState } from '@/modules/sync';
import { showToast } from '@/theme/feedback/toast';
import { type Draft, openDraft } from './draft';

/** There is no draft until enough of the log is known to prefill a form. */
export function useDraft<Values>(name: string) {
  const [draft, setDraft] = useState<Draft<Values>>();
  const canPrefill = useSyncState(
    ({ mirror, writes, failure }) => mirror.fetched || writes.length > 0 || failure !== null,
  );
  const shouldOpen = canPrefill && !draft;

  useEffect(() => {
    if (shouldOpen) void openDraft<Values>(name).then(setDraft);
  }, [name, shouldOpen]);

  function onStartAfresh() {
    const [discarded, fresh] = [draft?.latest(), draft?.replace()];
    setDraft(fresh);
    showToast('Started afresh', { undo: () => setDraft(fresh?.replace(discarded)) });
  }

  return { draft, onStartAfresh };
}

export interface DraftProps<Values> {
  draft: Draft<Values>;
  onStartAfresh: () => void;
}

/** Keeps the form in its draft from the first change until it is saved or knowingly left. */
export function useKeptDraft<Values extends FieldValues, Parsed>(
  { subscribe }: UseFormReturn<Values, unknown, Parsed>,
  draft: Draft<Values>,
) {
  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values, type }) => draft.note(values, type === 'change'),
    });
    return () => {
      unsubscribe();
      draft.leave();
    };
  }, [subscribe, draft]);
}
