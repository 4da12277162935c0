import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 400;
const STEP_MS = 50;
const SIZE = 96;

interface Spot {
  x: number;
  y: number;
}

const useShielded = create<{ spot?: Spot }>(() => ({}));

/** Where the finger was. A key press has no such place. */
export function spotOf(event: GestureResponderEvent | undefined): Spot | undefined {
  const { pageX: x, pageY: y }: Partial<GestureResponderEvent['nativeEvent']> =
    event?.nativeEvent ?? {};
  return x === undefined || y === undefined ? undefined : { x, y };
}

/** For a moment nothing can be tapped here, so a second tap misses whatever has moved in. */
export function shield(spot: Spot | undefined) {
  if (!spot) return;
  const raised = { spot };
  useShielded.setState(raised, true);

  // Counted in steps, so that the time a slow phone spends drawing the next screen counts as one.
  function lowerAfter(left: number) {
    if (useShielded.getState() !== raised) return;
    if (left > 0) setTimeout(() => lowerAfter(left - STEP_MS), STEP_MS);
    else useShielded.setState({}, true);
  }
  lowerAfter(DOUBLE_TAP_MS);
}

/** Wraps the handler of a control that opens or moves something. */
export function shielding(handler: () => void) {
  return (event: GestureResponderEvent) => {
    shield(spotOf(event));
    handler();
  };
}

const within = (centre: number, room: number) =>
  Math.max(0, Math.min(centre - SIZE / 2, room - SIZE));

/** Draws the shield. The app has one, and so has each sheet, which is a window of its own. */
export function TapShield() {
  const { spot } = useShielded();
  const { width, height } = useWindowDimensions();
  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      className="absolute z-20"
      style={{
        left: within(spot.x, width),
        top: within(spot.y, height),
        width: SIZE,
        height: SIZE,
      }}
    />
  );
}
