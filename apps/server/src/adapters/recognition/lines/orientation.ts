import type { Rotation } from '@tandem/core/api/reading';
import { sum } from '@tandem/core/reading';
import type { Models } from '../models/models';
import type { Print } from '../print';
import { legibility } from './read-strip';
import { cutStrip, reversed, type Strip } from './strip';

const VOTERS = 12;
const AT_ONCE = 4;
const READ_VOTERS = 4;
/** A lead of this many votes is not overturned in practice. */
const CLEAR_LEAD = 3.5;
const ORIENTER_WIDTH = 192;
const ROTATIONS: Rotation[] = [0, 270, 180, 90];

/** One vote for the whole page: single lines, above all those of digits, are often misjudged. */
export async function isUpsideDown(print: Print, strips: readonly Strip[], models: Models) {
  const chance = async (strip: Strip) =>
    (await models.orienter(cutStrip(print, strip, ORIENTER_WIDTH))).values[1] ?? 0;
  const longest = strips.toSorted((a, b) => b.length - a.length).slice(0, VOTERS);
  let lead = 0;
  for (let voted = 0; voted < longest.length; voted += AT_ONCE) {
    const votes = longest.slice(voted, voted + AT_ONCE).map(async (strip) => {
      const middle = { ...strip, length: Math.min(strip.length, 5 * strip.height) };
      const [asItLies, turned] = await Promise.all([chance(middle), chance(reversed(middle))]);
      return asItLies - turned;
    });
    lead += sum(await Promise.all(votes));
    if (Math.abs(lead) > CLEAR_LEAD) return lead > 0;
  }
  // The orienter is quick but fails on blur. The recogniser reads more the right way up.
  let gain = 0;
  for (const strip of longest.toSorted((a, b) => b.height - a.height).slice(0, READ_VOTERS)) {
    const middle = { ...strip, length: Math.min(strip.length, 8 * strip.height) };
    gain += await legibility(print, reversed(middle), models);
    gain -= await legibility(print, middle, models);
  }
  return gain > 0;
}

/** The clockwise turn that brings text running along `angle` nearest to level. */
export function uprightRotation(angle: number): Rotation {
  return ROTATIONS.at(Math.round(angle / (Math.PI / 2)) % 4) ?? 0;
}
