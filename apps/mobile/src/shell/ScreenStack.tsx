import { Stack } from 'expo-router';
import { useColours } from '@/theme/look/skin';

export function ScreenStack() {
  const { page } = useColours();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />;
}
