// Redraws the app's icons, splashes and web manifest from the mark and the tokens: `npm run icons`.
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

// A launcher may mask these down to a circle of 80% of their width.
const homeScreenIcon = (pixels: number) => ({ ...pictures.icon, pixels, fill: 0.64 });
const HOME_SCREEN_SIZES = [180, 192, 512];

const manifest = {
  id: '/',
  name: 'Tandem Logbook',
  short_name: 'Logbook',
  description: 'Flights, licences and invoices for tandem pilots',
  start_url: '/',
  display: 'standalone',
  orientation: 'portrait',
  background_color: light.page,
  theme_color: light.page,
  icons: HOME_SCREEN_SIZES.map((pixels) => ({
    src: `/icon-${pixels}.png`,
    sizes: `${pixels}x${pixels}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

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

const inPublic = (name: string) => join(__dirname, '../public', name);

function drawPng(picture: Picture, file: string) {
  void sharp(Buffer.from(svgOf(picture)))
    .png({ palette: true })
    .toFile(file);
}

for (const [name, picture] of Object.entries(pictures))
  drawPng(picture, join(__dirname, `${name}.png`));
for (const pixels of HOME_SCREEN_SIZES)
  drawPng(homeScreenIcon(pixels), inPublic(`icon-${pixels}.png`));
for (const name of ['splash-light', 'splash-dark'] as const) {
  writeFileSync(inPublic(`${name}.svg`), svgOf(pictures[name]));
}
writeFileSync(inPublic('manifest.webmanifest'), JSON.stringify(manifest));
