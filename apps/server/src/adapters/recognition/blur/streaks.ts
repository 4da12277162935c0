import { minBy, sum, type Point } from '@tandem/core/reading';
import { pointOn, type Strip } from '../lines/strip';
import { levelAt, type Print } from '../print';
import { STREAK_LENGTH, type Blur } from './blur';

const ANGLES = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 24);
/** In pixels. A shorter streak does no harm, and a longer one cannot be undone. */
const LENGTHS = [4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14];
/** The letters' own strokes turn the smoothest direction by up to this much. */
const ANGLE_ERROR = 0.2;
const MOST_STRIPS = 12;
const PLACES = [-0.4, -0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4];
const PROFILE_LENGTH = 48;

/** How sharply the light bends along a line through each point. */
function bendsAlong(print: Print, points: readonly Point[], angle: number): number[] {
  return points.flatMap(({ x, y }) => {
    const levels = Array.from({ length: PROFILE_LENGTH }, (_, step) => {
      const along = step - PROFILE_LENGTH / 2;
      return levelAt(print, x + along * Math.cos(angle), y + along * Math.sin(angle));
    });
    const at = (step: number) => levels[step] ?? 0;
    return levels.slice(3).map((_, step) => at(step) - at(step + 1) - at(step + 2) + at(step + 3));
  });
}

const likeness = (bends: readonly number[], shift: number) =>
  sum(bends.map((bend, at) => bend * (bends[at + shift] ?? 0)));

/**
 * The streaks that a shaking hand may have drawn through this print, the likeliest first. One lies
 * where the picture is smoothest, and gives each edge its opposite one streak's length further on.
 */
export function likelyStreaks(print: Print, strips: readonly Strip[]): Blur[] {
  const points = strips
    .slice(0, MOST_STRIPS)
    .flatMap((strip) => PLACES.map((place) => pointOn(strip, place * strip.length)));
  const smoothest = minBy(ANGLES, (angle) => likeness(bendsAlong(print, points, angle), 0)) ?? 0;
  return [smoothest, smoothest - ANGLE_ERROR, smoothest + ANGLE_ERROR].map((angle) => {
    const bends = bendsAlong(print, points, angle);
    const length = minBy(LENGTHS, (one) => likeness(bends, one)) ?? 0;
    return { spread: length / STREAK_LENGTH, angle };
  });
}
