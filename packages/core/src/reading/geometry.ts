export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export const rightOf = (box: Box) => box.x + box.width;
export const bottomOf = (box: Box) => box.y + box.height;

export function centreOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export const riseBetween = (a: Box, b: Box) => Math.abs(centreOf(a).y - centreOf(b).y);

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function grown(box: Box, byX: number, byY: number): Box {
  return {
    x: box.x - byX,
    y: box.y - byY,
    width: box.width + 2 * byX,
    height: box.height + 2 * byY,
  };
}

/** Negative when there is a gap between the boxes. */
export function sharedWidth(a: Box, b: Box): number {
  return Math.min(rightOf(a), rightOf(b)) - Math.max(a.x, b.x);
}

export function intersects(a: Box, b: Box): boolean {
  return sharedWidth(a, b) > 0 && Math.min(bottomOf(a), bottomOf(b)) > Math.max(a.y, b.y);
}

/** Turns a point clockwise about the origin, with y pointing down. */
export function turned({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
