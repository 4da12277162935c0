import { expect, test } from 'vitest';
import { isPageShape } from '../api/reading';
import { cropAround, surroundingsOf, turnClockwise } from '.';

const topLeftPage = [
  { x: 0, y: 0 },
  { x: 0.5, y: 0 },
  { x: 0.5, y: 0.25 },
  { x: 0, y: 0.25 },
];

test('a turn carries the corners with the page, and four turns change nothing', () => {
  const start = { rotation: 0 as const, corners: topLeftPage };

  const turned = turnClockwise(start);

  expect(turned.rotation).toBe(90);
  expect(turned.corners[0]).toEqual({ x: 0.75, y: 0 });
  expect(isPageShape(turned.corners)).toBe(true);
  expect(cropAround(turned.corners)).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
  expect([1, 2, 3].reduce(turnClockwise, turned)).toEqual(start);
});

test('the cut-out round a date stays inside the photo', () => {
  const { x, y, width } = surroundingsOf({ x: 0.25, y: 0, width: 0.75, height: 0.1 });

  expect([x, y, width]).toEqual([0, 0, 1]);
});
