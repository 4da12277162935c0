import { boxAround, grown, intersects, minBy, sum, type Box } from '@tandem/core/reading';
import { legibility } from '../lines/read-strip';
import { partOf, pointOn, resized, type Strip } from '../lines/strip';
import type { Models } from '../models/models';
import { resizePrint, type Print } from '../print';
import type { Blur } from './blur';
import { inkTiles, type InkTile } from './ink-tiles';
import { restore } from './restore';
import { likelyStreaks } from './streaks';

/** A blurred photo holds no more detail than this, and the time grows with the pixels. */
const LONGEST_SIDE = 1600;
const OUT_OF_FOCUS: [Blur, ...Blur[]] = [
  { spread: 1.55 },
  { spread: 1.2 },
  { spread: 1.9 },
  { spread: 0.7 },
];
/** What a blur's score is worth when it is not the likeliest of its kind. */
const LESS_LIKELY = 0.95;
const SAMPLES = 4;
/** In heights of its line. */
const SAMPLE_LENGTH = 7;
/** Text that the first look missed may lie this share of the picture beyond the rest. */
const SURROUNDINGS = 0.12;

const endsOf = (strip: Strip) => [-0.5, 0.5].map((end) => pointOn(strip, end * strip.length));
const areaOf = (strip: Strip) =>
  grown(boxAround(endsOf(strip)), strip.height / 2, strip.height / 2);

const tilesIn = (tiles: readonly InkTile[], areas: readonly Box[]) =>
  tiles.filter((tile) => areas.some((area) => intersects(area, tile)));

/** Of the likely blurs, the one whose undoing lets the recogniser read most of a few lines. */
async function findBlur(print: Print, tiles: InkTile[], strips: Strip[], models: Models) {
  const longest = strips.toSorted((a, b) => b.length / b.height - a.length / a.height);
  const samples = longest
    .slice(0, SAMPLES)
    .map((strip) => partOf(strip, 0, Math.min(1, (SAMPLE_LENGTH * strip.height) / strip.length)));
  const sampleTiles = tilesIn(tiles, samples.map(areaOf));
  async function trial(blur: Blur, place: number) {
    const restored = await restore(print, sampleTiles, blur);
    const scores = await Promise.all(samples.map((sample) => legibility(restored, sample, models)));
    return { blur, score: sum(scores) * (place === 0 ? 1 : LESS_LIKELY) };
  }
  const kinds = [OUT_OF_FOCUS, likelyStreaks(print, longest)];
  const trials = await Promise.all(kinds.flatMap((blurs) => blurs.map(trial)));
  return minBy(trials, ({ score }) => -score)?.blur ?? OUT_OF_FOCUS[0];
}

/** The print in and around these strips, black on white, with the photo's blur undone. */
export async function deblur(photo: Print, found: readonly Strip[], models: Models) {
  if (found.length === 0) return photo;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(photo.width, photo.height));
  const print = await resizePrint(
    photo,
    Math.ceil(photo.width * scale),
    Math.ceil(photo.height * scale),
  );
  const strips = found.map((strip) => resized(strip, scale));
  const margin = SURROUNDINGS * Math.max(print.width, print.height);
  const text = grown(boxAround(strips.flatMap(endsOf)), margin, margin);
  const tiles = tilesIn(await inkTiles(print), [text]);
  const restored = await restore(print, tiles, await findBlur(print, tiles, strips, models));
  return resizePrint(restored, photo.width, photo.height);
}
