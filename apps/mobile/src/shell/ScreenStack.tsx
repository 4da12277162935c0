import { Stack } from 'expo-router';
import { useColours } from '@/theme/skin';

export function ScreenStack() {
  const { page } = useColours();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />;
}
