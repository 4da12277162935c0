import { useEffect } from 'react';
import { create } from 'zustand';
import { deviceStorage } from '@/adapters/storage/storage';

const stored = deviceStorage<boolean>('money-hidden');

const useChoice = create<{ hidden: boolean | undefined }>(() => ({ hidden: undefined }));

async function load() {
  const hidden = await stored.read().catch(() => undefined);
  useChoice.setState((chosen) => ({ hidden: chosen.hidden ?? hidden ?? false }));
}

/** Passengers look at Today. Undefined until the device has said, so that no amount flashes up. */
export function useMoneyHidden() {
  const { hidden } = useChoice();
  useEffect(() => {
    if (hidden === undefined) void load();
  }, [hidden]);
  return hidden;
}

export function setMoneyHidden(hidden: boolean) {
  useChoice.setState({ hidden });
  return stored.write(hidden);
}
