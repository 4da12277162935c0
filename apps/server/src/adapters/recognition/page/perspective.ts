import type { Point } from '@tandem/core/reading';

const ORIGIN = { x: 0, y: 0 };

/** Maps the unit square onto four corners, clockwise from the top left, as a camera would. */
export function squareToCorners(corners: readonly Point[]): (x: number, y: number) => Point {
  const [a = ORIGIN, b = ORIGIN, c = ORIGIN, d = ORIGIN] = corners;
  const skew = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const right = { x: b.x - c.x, y: b.y - c.y };
  const bottom = { x: d.x - c.x, y: d.y - c.y };
  const cross = (p: Point, q: Point) => p.x * q.y - p.y * q.x;
  const depthX = cross(skew, bottom) / cross(right, bottom);
  const depthY = cross(right, skew) / cross(right, bottom);
  const across = { x: b.x * (1 + depthX) - a.x, y: b.y * (1 + depthX) - a.y };
  const down = { x: d.x * (1 + depthY) - a.x, y: d.y * (1 + depthY) - a.y };
  return (x, y) => {
    const depth = 1 + depthX * x + depthY * y;
    return {
      x: (a.x + across.x * x + down.x * y) / depth,
      y: (a.y + across.y * x + down.y * y) / depth,
    };
  };
}
