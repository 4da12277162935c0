import pLimit from 'p-limit';
import type { PageCorners, Rotation } from '@tandem/core/api/reading';
import { turnedSize } from '@tandem/core/documents';
import {
  mean,
  turned,
  type Point,
  type RecognisedLine,
  type RecognisedPage,
} from '@tandem/core/reading';
import { findStrips } from './lines/find-strips';
import { fitToInk } from './lines/fit-to-ink';
import type { Models } from './models/models';
import { CORES } from './models/runtime';
import { isUpsideDown, uprightRotation } from './lines/orientation';
import { findOutline } from './page/page-outline';
import { editPicture, rotatePoint, toPicture, type Picture } from './picture';
import type { Print } from './print';
import { findGlare, isEndCovered, measureLight, paperLevel } from './page/quality';
import { readStrip } from './lines/read-strip';
import { pointOn, reversed, type Strip } from './lines/strip';

/** Light, glare and the page's outline are judged on a copy of this size. */
const PREVIEW_SIDE = 640;
/** Bounds the time that a page of small print can take. The largest lines are kept. */
const MOST_LINES = 160;
const LEGIBLE = 0.8;
/** A strip is cut a little taller than the line that it holds. */
const LINE_SHARE = 0.9;

/** The text is read from `print`, and all else from the picture itself. */
export interface Photo {
  picture: Picture;
  print: Print;
  /** Whether the print was blurred, and so needs a slower reading. */
  isSoft?: boolean;
}

export interface Recognition {
  page: RecognisedPage;
  strips: Strip[];
  rotation: Rotation;
  corners: PageCorners | null;
}

function uprightAngle(angle: number, rotation: Rotation): number {
  const turnedAngle = angle + (rotation * Math.PI) / 180;
  return Math.atan2(Math.sin(turnedAngle), Math.cos(turnedAngle));
}

async function readLines(
  { picture, print, isSoft = false }: Photo,
  strips: Strip[],
  rotation: Rotation,
  models: Models,
) {
  // Twice as many as the pool reads at once, so that the next is always cut and waiting.
  const lines = await pLimit(2 * CORES).map(strips, async (strip): Promise<RecognisedLine> => {
    const read = await readStrip(print, fitToInk(print, strip), models, isSoft);
    return {
      characters: read.map(({ position, ...character }) => ({
        ...character,
        ...rotatePoint(pointOn(strip, (position - 0.5) * strip.length), picture, rotation),
      })),
      height: strip.height * LINE_SHARE,
      angle: uprightAngle(strip.angle, rotation),
      coveredStart: isEndCovered(picture, strip, -1),
      coveredEnd: isEndCovered(picture, strip, 1),
    };
  });
  return lines.filter(({ characters }) => characters.length > 0);
}

/** The corners of a line's letters. None for what the grain of a table was mistaken for. */
function cornersOfText({ characters, height, angle }: RecognisedLine): Point[] {
  const [first, last] = [characters[0], characters.at(-1)];
  const isText =
    characters.length > 2 && mean(characters.map(({ confidence }) => confidence)) > LEGIBLE;
  if (!first || !last || !isText) return [];
  return [first, last].flatMap((end) =>
    [-0.3, 0.3].map((across) => {
      const offset = turned(
        { x: (end === first ? -0.3 : 0.3) * height, y: across * height },
        angle,
      );
      return { x: end.x + offset.x, y: end.y + offset.y };
    }),
  );
}

async function judgeLight(picture: Picture, strips: readonly Strip[], rotation: Rotation) {
  const preview = await toPicture(
    editPicture(picture).resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside' }).rotate(rotation),
  );
  return {
    preview,
    patches: findGlare(preview, paperLevel(picture, strips)),
    light: measureLight(preview),
  };
}

export async function recognisePhoto(photo: Photo, models: Models): Promise<Recognition> {
  const { picture, print } = photo;
  const found = await findStrips(print, models.detector);
  const upsideDown = await isUpsideDown(print, found.strips, models);
  const angle = found.angle + (upsideDown ? Math.PI : 0);
  const strips = (upsideDown ? found.strips.map(reversed) : found.strips)
    .toSorted((a, b) => b.height - a.height)
    .slice(0, MOST_LINES);
  const rotation = uprightRotation(angle);
  // The light is judged here while the pool reads the lines.
  const [{ preview, patches, light }, lines] = await Promise.all([
    judgeLight(picture, strips, rotation),
    readLines(photo, strips, rotation, models),
  ]);

  const scale = Math.max(picture.width, picture.height) / PREVIEW_SIDE;
  const glare = patches.map(({ x, y, width, height }) => ({
    x: x * scale,
    y: y * scale,
    width: width * scale,
    height: height * scale,
  }));
  const text = lines.flatMap(cornersOfText).map(({ x, y }) => ({ x: x / scale, y: y / scale }));
  const page = { ...turnedSize(picture, rotation), lines, glare, ...light };
  return {
    page,
    strips,
    rotation,
    corners: findOutline(preview, text, uprightAngle(angle, rotation)),
  };
}
