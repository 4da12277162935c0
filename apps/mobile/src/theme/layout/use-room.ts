import { Platform, useWindowDimensions } from 'react-native';
import { columnWidth } from '../look/tokens';

const CRAMPED_BELOW = 300;

// React Native Web always reports a scale of 1. A browser's setting shows in its root font size.
const browserScale =
  Platform.OS === 'web' && parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** How much room text has, on this screen and at the size that the user has chosen for it. */
export function useRoom() {
  const window = useWindowDimensions();
  const textScale = browserScale || window.fontScale;
  const width = Math.min(window.width, columnWidth);
  return { width, textScale, cramped: width / textScale < CRAMPED_BELOW };
}
