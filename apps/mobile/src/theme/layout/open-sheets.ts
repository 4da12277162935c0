import { createContext, use, useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as an open sheet, and says whether it is the uppermost. */
export function useOpenSheet() {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.at(-1) === id);
}

export const useIsAnySheetOpen = () => useOpenSheets(({ ids }) => ids.length > 0);

/** False in a sheet that is still opening: a phone shows no keyboard for a field focused then. */
export const CanFocus = createContext(true);

export const useCanFocus = () => use(CanFocus);
