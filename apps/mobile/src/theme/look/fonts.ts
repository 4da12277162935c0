import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { useFonts } from 'expo-font';
import { fonts } from './tokens';

/** True once the typefaces have loaded, or have failed and the system's will stand in. */
export function useFontsSettled() {
  const [loaded, error] = useFonts({
    [fonts.regular]: SpaceGrotesk_400Regular,
    [fonts.strong]: SpaceGrotesk_600SemiBold,
    [fonts.label]: JetBrainsMono_500Medium,
  });
  return loaded || error !== null;
}
