import { useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { newId } from '@/adapters/ids';
import { accountStorage } from '@/adapters/storage';
import { useAccount, useProfile } from '@/data/account';
import { currentLogbook, useSyncState } from '@/modules/sync';

const FORMAT_VERSION = 1;

interface Kept<Values> {
  /** Tells whether the app was killed before this was saved, or after. */
  flightId: string;
  values: Values;
}

export interface Draft<Values> {
  /** The id for the form's flight, or its first. New each time, as two tabs may hold one draft. */
  flightId: string;
  restored: Values | undefined;
  keep: (values: Values) => void;
  drop: () => void;
  startAfresh: () => void;
}

/** A draft is a kindness: on a full phone the form still works without it. */
const quietly = (work: Promise<void>) => void Promise.allSettled([work]);

/** A form's unsaved typing from before the app was killed. Undefined until the form can open. */
export function useDraft<Values>(name: string): Draft<Values> | undefined {
  const { id } = useProfile();
  const canPrefill = useSyncState(
    ({ mirror, writes, failure }) => mirror.fetched || writes.length > 0 || failure !== null,
  );
  const stored = useMemo(
    () => accountStorage<Kept<Values>>(id, `draft/${name}`, FORMAT_VERSION),
    [id, name],
  );
  const [opened, setOpened] = useState<Pick<Draft<Values>, 'flightId' | 'restored'>>();
  const shouldOpen = canPrefill && !opened;

  useEffect(() => {
    if (!shouldOpen) return;
    void stored
      .read()
      .catch(() => undefined)
      .then((kept) => {
        const saved = currentLogbook().flights.some((flight) => flight.id === kept?.flightId);
        setOpened({ flightId: newId(), restored: saved ? undefined : kept?.values });
      });
  }, [stored, shouldOpen]);

  return useMemo(
    () =>
      opened && {
        ...opened,
        keep: (values) => quietly(stored.write({ flightId: opened.flightId, values })),
        drop: () => quietly(stored.remove()),
        startAfresh() {
          quietly(stored.remove());
          setOpened({ flightId: newId(), restored: undefined });
        },
      },
    [opened, stored],
  );
}

/** Keeps the form in its draft from the first change until it is saved or knowingly left. */
export function useKeptDraft<Values extends FieldValues, Parsed>(
  { subscribe }: UseFormReturn<Values, unknown, Parsed>,
  draft: Draft<Values>,
) {
  const stage = useRef<'untouched' | 'typing' | 'saved'>('untouched');

  useEffect(() => {
    // Ties a restored draft to this form's id before it can be saved.
    if (draft.restored) draft.keep(draft.restored);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, type }) {
        if (type === 'change' && stage.current === 'untouched') stage.current = 'typing';
        if (stage.current === 'typing') draft.keep(values);
      },
    });
    return () => {
      unsubscribe();
      // When a sign-in ends, nobody was asked whether to discard it.
      if (stage.current === 'typing' && useAccount.getState().status === 'signedIn') draft.drop();
    };
  }, [subscribe, draft]);

  /** Runs `save` unless it has already gone through. */
  return async function saveOnce(save: () => Promise<void>) {
    if (stage.current === 'saved') return;
    await save();
    stage.current = 'saved';
    draft.drop();
  };
}
