import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { hideToast, showFailure, useToast } from '../feedback/toast';
import { DOUBLE_TAP_MS, shield, spotOf } from './TapShield';

export type PressHandler = () => unknown;

/**
 * Runs a press once, however fast it is repeated. A handler that returns a promise keeps the
 * control busy until it settles, and its failure is shown.
 */
export function usePress(handler: PressHandler | undefined, repeatable = false) {
  const locked = useRef(false);
  const [resting, setResting] = useState(false);
  const [working, setWorking] = useState(false);

  async function run(onSettled?: () => void) {
    const { toast: earlier } = useToast.getState();
    try {
      const result = handler?.();
      if (!(result instanceof Promise)) return;
      setWorking(true);
      await result.finally(onSettled);
      // What was said before this work may no longer be true.
      if (useToast.getState().toast === earlier) hideToast();
    } catch (error) {
      showFailure(error);
    } finally {
      setWorking(false);
    }
  }

  async function runOnce(event?: GestureResponderEvent) {
    if (locked.current) return;
    locked.current = true;
    setResting(true);
    const spot = spotOf(event);
    shield(spot);
    // A late answer moves things too, just when an impatient finger comes down again.
    const done = run(() => shield(spot));
    await Promise.all([done, new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
    locked.current = false;
    setResting(false);
  }

  return {
    working,
    onPress: (event?: GestureResponderEvent) => void (repeatable ? run() : runOnce(event)),
    style: { pointerEvents: resting ? 'none' : 'auto' } as const,
  };
}
