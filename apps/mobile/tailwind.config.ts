import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import { columnWidth, fonts, radii, skins, typeScale } from './src/theme/look/tokens';

function mapValues<From, To>(record: Record<string, From>, map: (from: From, key: string) => To) {
  return Object.fromEntries(Object.entries(record).map(([key, from]) => [key, map(from, key)]));
}

const rem = (pixels: number) => `${pixels / 16}rem`;

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(skins.light, (_, role) => `var(--${role})`),
    },
    fontFamily: mapValues(fonts, (family) => [family]),
    // Text is in rem and space in pixels, so a browser's larger text behaves like a phone's.
    fontSize: mapValues(typeScale, ([size, line]): [string, string] => [rem(size), rem(line)]),
    spacing: mapValues(defaultTheme.spacing, (size) =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      maxWidth: { column: `${columnWidth}px` },
    },
  },
  plugins: [
    // The page has its colour before the app's script has loaded.
    plugin(({ addBase }) =>
      addBase({
        body: { background: skins.light.page },
        '@media (prefers-color-scheme: dark)': { body: { background: skins.dark.page } },
      }),
    ),
  ],
} satisfies Config;
