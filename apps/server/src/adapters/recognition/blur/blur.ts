import { sum } from '@tandem/core/reading';

/** How a photo spreads each point: all round when out of focus, or along `angle` when shaken. */
export interface Blur {
  /** The standard deviation of the spread, in pixels. */
  spread: number;
  angle?: number;
}

/** The share of a pixel that goes to each pixel around it. */
export type Kernel = { x: number; y: number; share: number }[];

/** In standard deviations. */
const BELL_REACH = 2.5;
const STREAK_POINTS = 32;
/** A streak is this many standard deviations long. */
export const STREAK_LENGTH = Math.sqrt(12);

/** Adds up the shares of each pixel. */
export function merged(kernel: Kernel): Kernel {
  const pixels = new Map<string, Kernel[number]>();
  for (const { x, y, share } of kernel) {
    const key = `${x} ${y}`;
    pixels.set(key, { x, y, share: share + (pixels.get(key)?.share ?? 0) });
  }
  return [...pixels.values()];
}

function bell(spread: number): Kernel {
  const reach = Math.round(BELL_REACH * spread);
  const places = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach);
  const heightAt = (place: number) => Math.exp(-((place / spread) ** 2) / 2);
  const total = sum(places.map(heightAt)) ** 2;
  return places.flatMap((y) =>
    places.map((x) => ({ x, y, share: (heightAt(x) * heightAt(y)) / total })),
  );
}

function streak(spread: number, angle: number): Kernel {
  return Array.from({ length: STREAK_POINTS }, (_, point) => {
    const along = ((point + 0.5) / STREAK_POINTS - 0.5) * STREAK_LENGTH * spread;
    const [x, y] = [Math.round(along * Math.cos(angle)), Math.round(along * Math.sin(angle))];
    return { x, y, share: 1 / STREAK_POINTS };
  });
}

export const kernelOf = ({ spread, angle }: Blur) =>
  angle === undefined ? bell(spread) : streak(spread, angle);

/** The kernel that does what one does twice over. */
export const twice = (kernel: Kernel): Kernel =>
  kernel.flatMap((a) =>
    kernel.map((b) => ({ x: a.x + b.x, y: a.y + b.y, share: a.share * b.share })),
  );

export const scaled = (kernel: Kernel, factor: number): Kernel =>
  kernel.map((tap) => ({ ...tap, share: tap.share * factor }));
