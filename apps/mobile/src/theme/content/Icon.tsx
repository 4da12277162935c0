import { clsx } from 'clsx';
import type { Icon as Glyph, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import { useColours } from '../look/skin';
import type { Colour } from '../look/tokens';
import { type Tone, tones } from '../look/tones';

/** A Phosphor icon, imported alone: `phosphor-react-native/src/icons/Camera`. */
export type { Glyph };

interface Props {
  icon: Glyph;
  colour?: Colour;
  size?: number;
  weight?: IconWeight;
}

export function Icon({ icon: Drawing, colour = 'ink', size = 20, weight }: Props) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing color={colours[colour]} size={size} weight={weight} />
    </View>
  );
}

export function IconSquare({ icon, tone = 'accent' }: { icon: Glyph; tone?: Tone }) {
  const { wash, colour } = tones[tone];
  return (
    <View className={clsx('h-10 w-10 items-center justify-center rounded-square', wash)}>
      <Icon icon={icon} colour={tone === 'accent' ? 'ink' : colour} size={22} />
    </View>
  );
}
