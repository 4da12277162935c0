// Redraws the app's icons and splashes from the mark and the tokens: `npm run icons`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { mark } from '../src/theme/look/mark';
import { skins } from '../src/theme/look/tokens';

interface Picture {
  pixels: number;
  /** How much of the square the mark fills. */
  fill: number;
  wing: string;
  crew: string;
  ground?: string;
  cornerRadius?: number;
}

const { light, dark } = skins;
const onAccent = { wing: light['on-accent'], crew: light['on-accent'] };
const silhouette = { wing: light.paper, crew: light.paper };

const pictures = {
  icon: { pixels: 1024, fill: 0.72, ...onAccent, ground: light.accent },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  'adaptive-icon': { pixels: 1024, fill: 0.52, ...onAccent },
  'notification-icon': { pixels: 96, fill: 1, ...silhouette },
  'splash-light': { pixels: 512, fill: 0.9, wing: light.accent, crew: light.ink },
  'splash-dark': { pixels: 512, fill: 0.9, wing: dark['accent-text'], crew: dark.ink },
  favicon: { pixels: 96, fill: 0.84, ...onAccent, ground: light.accent, cornerRadius: 22 },
} satisfies Record<string, Picture>;

function svgOf({ pixels, fill, wing, crew, ground = 'none', cornerRadius = 0 }: Picture) {
  const lineWidth = pixels < 100 ? mark.lineWidth * 2 : mark.lineWidth;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${ground}"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round"
      transform="translate(50 51) rotate(9) scale(${fill}) translate(-50 -48)">
      <path d="${mark.wing}" fill="${wing}"/>
      <path d="${mark.lines}" stroke="${crew}" stroke-width="${lineWidth}"/>
      <path d="${mark.crew}" stroke="${crew}" stroke-width="${mark.crewWidth}"/>
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(pictures)) {
  void sharp(Buffer.from(svgOf(picture)))
    .png({ palette: true })
    .toFile(join(__dirname, `${name}.png`));
}

for (const name of ['splash-light', 'splash-dark'] as const) {
  writeFileSync(join(__dirname, '../public', `${name}.svg`), svgOf(pictures[name]));
}
