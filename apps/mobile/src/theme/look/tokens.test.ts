import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { skins } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const WASHES = ['line', 'accent-wash', 'good-wash', 'warning-wash', 'danger-wash'];

const GROUNDS_OF_TEXT = {
  ink: ['page', 'card', ...WASHES],
  muted: ['page', 'card', ...WASHES],
  'accent-text': ['page', 'card', 'accent-wash'],
  good: ['page', 'card', 'good-wash'],
  warning: ['page', 'card', 'warning-wash'],
  danger: ['page', 'card', 'danger-wash'],
  'on-accent': ['accent'],
  'on-lead': ['lead', 'lead-inset', 'night'],
  'lead-label': ['lead', 'lead-inset', 'night'],
};

const textPairs = Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text, ground]),
);

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(skins))('the %s skin', (_, colours) => {
  test('text reaches 4.5:1 on every ground that it is set on', () => {
    const faint = textPairs.filter(
      ([text, ground]) => contrast(colours[text], colours[ground]) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  test.each(['page', 'card'])("a control's edge reaches 3:1 on the %s", (ground) => {
    expect(contrast(colours.edge, colours[ground])).toBeGreaterThanOrEqual(3);
  });
});

test('no colour is written outside the token file', () => {
  const literal =
    /#[\da-f]{3,8}\b|\b(rgb|hsl)a?\(|(color|fill|stroke)[=:] ?['"](?!none|transparent)[a-z]+['"]/i;
  const root = join(__dirname, '../../..');
  const sources = ['app', 'src']
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file)),
    )
    .filter((file) => /(?<!\.test|tokens)\.tsx?$/.test(file));

  expect(sources).toContain(join('src', 'theme', 'controls', 'Button.tsx'));
  expect(sources.filter((file) => literal.test(readFileSync(join(root, file), 'utf8')))).toEqual(
    [],
  );
});
