import { clsx } from 'clsx';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

const InBar = createContext(false);

export const useInButtonBar = () => use(InBar);

/** Buttons side by side. They share the width, and wrap when their labels need more. */
export function ButtonBar({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View className={clsx('flex-row flex-wrap gap-2', className)}>
      <InBar value>{children}</InBar>
    </View>
  );
}
