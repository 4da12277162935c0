import { useEffect, useState } from 'react';
import { View } from 'react-native';

const SECOND_TAP_MS = 300;

/** Covers what has just appeared for a moment, so the second half of a double tap presses nothing. */
export function TapShield() {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return raised && <View collapsable={false} className="absolute inset-0 z-20" />;
}
