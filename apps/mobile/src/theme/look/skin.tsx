import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { deviceStorage } from '@/adapters/storage/storage';
import { useSystemIsDark } from './system-skin';
import { skins } from './tokens';

export type SkinChoice = 'system' | keyof typeof skins;

const stored = deviceStorage<SkinChoice>('skin');

export const useChosenSkin = create<SkinChoice>(() => 'system');

export async function restoreSkinChoice() {
  useChosenSkin.setState((await stored.read()) ?? 'system');
}

export async function chooseSkin(choice: SkinChoice) {
  useChosenSkin.setState(choice);
  await stored.write(choice);
}

export function useActiveSkin() {
  const choice = useChosenSkin();
  const system = useSystemIsDark() ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

/** The skin's colours, for what cannot take a class: SVG and native controls. */
export function useColours() {
  return skins[useActiveSkin()];
}

const asVariables = (colours: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(colours).map(([role, value]) => [`--${role}`, value])));

const variables = { light: asVariables(skins.light), dark: asVariables(skins.dark) };

/** Gives colour classes their values. A modal needs its own, as it leaves the page on the web. */
export function SkinScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={variables[useActiveSkin()]}>
      {children}
    </View>
  );
}
