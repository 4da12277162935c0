import { useRef, useState } from 'react';
import { showFailure } from '../feedback/toast';

const DOUBLE_TAP_MS = 400;

export type PressHandler = () => unknown;

/**
 * Runs a press once, however fast it is repeated. A handler that returns a promise keeps the
 * control busy until it settles, and its failure is shown.
 */
export function usePress(handler: PressHandler | undefined, repeatable = false) {
  const locked = useRef(false);
  const [resting, setResting] = useState(false);
  const [working, setWorking] = useState(false);

  async function run() {
    try {
      const result = handler?.();
      if (!(result instanceof Promise)) return;
      setWorking(true);
      await result;
    } catch (error) {
      showFailure(error);
    } finally {
      setWorking(false);
    }
  }

  async function runOnce() {
    if (locked.current) return;
    locked.current = true;
    setResting(true);
    await Promise.all([run(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
    locked.current = false;
    setResting(false);
  }

  return {
    working,
    onPress: () => void (repeatable ? run() : runOnce()),
    style: { pointerEvents: resting ? 'none' : 'auto' } as const,
  };
}
