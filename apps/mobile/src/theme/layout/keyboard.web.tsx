// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardProvider, Fragment as ShrinkForKeyboard } from 'react';
export { ScrollView as FormScroll, View as AboveKeyboard } from 'react-native';
