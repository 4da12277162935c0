// A browser makes room for its keyboard by itself.
export {
  Fragment as AboveKeyboard,
  Fragment as KeyboardProvider,
  Fragment as ShrinkForKeyboard,
} from 'react';
export { ScrollView as FormScroll } from 'react-native';
