import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * flash-list 2.0 throws when a cell's measurement arrives after the list has shrunk below it, as
 * under a search. This cell reports only for the item that it holds by then.
 */
export function ListCell({
  onLayout,
  index,
  ...props
}: ViewProps & { index: number; ref?: Ref<View> }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
