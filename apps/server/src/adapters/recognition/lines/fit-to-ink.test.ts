import { expect, it } from 'vitest';
import { fitToInk } from './fit-to-ink';

const [WIDTH, HEIGHT] = [300, 100];
const strip = { centre: { x: 150, y: 50 }, angle: 0, length: 280, height: 40, bend: [] };

/** Upright strokes between two rows, over a ruled line. */
function strokesBetween(top, bottom) {
  const levels = new Uint8Array(WIDTH * HEIGHT).map((_, byte) => {
    const [x, y] = [byte % WIDTH, Math.floor(byte / WIDTH)];
    return (y >= top && y < bottom && x % 7 < 2) || y === 66 ? 20 : 230;
  });
  return { levels, width: WIDTH, height: HEIGHT };
}

it('narrows a strip to small print, centres it, and takes no ruled line for print', () => {
  const { centre, height } = fitToInk(strokesBetween(40, 53), strip);
  expect(Math.abs(centre.y - 46)).toBeLessThan(1.5);
  expect(Math.abs(height - 25)).toBeLessThan(3);
});

it('leaves a strip alone that its print fills', () => {
  expect(fitToInk(strokesBetween(36, 64), strip)).toEqual(strip);
});
