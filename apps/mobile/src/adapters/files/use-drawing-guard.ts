import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** The viewer never says when it has finished. This outlasts a page's drawing and a fling. */
const DRAWING_MS = 1500;

/**
 * On Android, taking the PDF viewer away while it draws can end the app (github.com/wonday/react-native-pdf/issues/1041).
 * Call `noteDrawing` whenever it starts to. Leaving the screen then waits until it is done.
 */
export function useDrawingGuard() {
  const navigation = useNavigation();
  const [drawing, setDrawing] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const leave = useRef<() => void>(undefined);

  usePreventRemove(drawing, ({ data }) => {
    leave.current ??= () => navigation.dispatch(data.action);
  });

  const noteDrawing = useCallback(() => {
    if (Platform.OS !== 'android') return;
    setDrawing(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      setDrawing(false);
      leave.current?.();
    }, DRAWING_MS);
  }, []);

  useEffect(() => () => clearTimeout(timer.current), []);

  return { drawing, noteDrawing };
}
