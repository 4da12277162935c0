import { bottomOf, boxAround, turned, type Point } from '../geometry';
import { mean, median } from '../numbers';
import type { RecognisedLine, RecognisedPage } from '../page/recognised-page';
import type { PageReading } from '../read-document';
import { drawnPage } from './drawn-page';

/**
 * Lines are packed, with a place only for the first and last character of each word, and a digit
 * for each confidence. `covered` is 1 for the start and 2 for the end.
 */
type PackedLine = [
  text: string,
  confidences: string,
  height: number,
  covered: number,
  ...places: number[],
];

export interface CorpusPage extends Omit<RecognisedPage, 'lines'> {
  name: string;
  truth: { type: string | null; number: string | null; expiresOn: string | null };
  /** What the rules have reached on this page, and must keep. */
  reached: string;
  lines: PackedLine[];
}

/** A confidence is kept as the index of the highest step that it reaches. */
const STEPS = [0, 0.3, 0.5, 0.6, 0.7, 0.8, 0.9, 0.94, 0.97, 0.99];

const wordEdges = (text: string) =>
  [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => [index, index + word.length - 1]);

function packLine({ characters, height, coveredStart, coveredEnd }: RecognisedLine): PackedLine {
  const text = characters.map((character) => character.text).join('');
  const steps = characters.map(({ confidence }) =>
    STEPS.findLastIndex((step) => step <= confidence),
  );
  const places = wordEdges(text).flatMap((at) => [characters[at]?.x ?? 0, characters[at]?.y ?? 0]);
  return [
    text,
    steps.join('').replace(/9+$/, ''),
    Math.round(height),
    Number(coveredStart) + 2 * Number(coveredEnd),
    ...places.map(Math.round),
  ];
}

function unpackLine([text, steps, height, covered, ...places]: PackedLine): RecognisedLine {
  const edges = wordEdges(text).map((at, index) => ({
    at,
    x: places[2 * index] ?? 0,
    y: places[2 * index + 1] ?? 0,
  }));
  const [first = { at: 0, x: 0, y: 0 }, last = first] = [edges[0], edges.at(-1)];
  const characters = text.split('').map((character, at) => {
    const from = edges.findLast((edge) => edge.at <= at) ?? first;
    const to = edges.find((edge) => edge.at > at) ?? from;
    const share = (at - from.at) / (to.at - from.at || 1);
    const confidence = STEPS[Number(steps[at] ?? 9)] ?? 0;
    return {
      text: character,
      confidence,
      x: from.x + share * (to.x - from.x),
      y: from.y + share * (to.y - from.y),
    };
  });
  const angle = Math.atan2(last.y - first.y, last.x - first.x);
  return { characters, height, angle, coveredStart: covered % 2 === 1, coveredEnd: covered > 1 };
}

export function packPage(
  name: string,
  truth: CorpusPage['truth'],
  page: RecognisedPage,
): CorpusPage {
  const [brightness = 0, sharpness = 0] = [page.brightness, page.sharpness].map((level) =>
    Number(level.toFixed(3)),
  );
  return {
    name,
    truth,
    reached: '',
    ...page,
    brightness,
    sharpness,
    lines: page.lines.map(packLine),
  };
}

export const unpackPage = (page: CorpusPage): RecognisedPage => ({
  ...page,
  lines: page.lines.map(unpackLine),
});

/** The page with a block, drawn as text, set below its last line in its own size and slope. */
export function withBlockBelow(page: RecognisedPage, drawing: string): RecognisedPage {
  const angle = median(page.lines.map((line) => line.angle));
  const height = median(page.lines.map((line) => line.height));
  const level = page.lines.flatMap(({ characters }) =>
    characters.map((place) => turned(place, -angle)),
  );
  const text = boxAround(level);
  const { lines } = drawnPage(drawing);
  const drawn = boxAround(lines.flatMap(({ characters }) => characters));
  const scale = height / mean(lines.map((line) => line.height));
  const place = ({ x, y }: Point) =>
    turned(
      {
        x: text.x + (x - drawn.x) * scale,
        y: bottomOf(text) + 2.5 * height + (y - drawn.y) * scale,
      },
      angle,
    );
  const block = lines.map((line) => ({
    ...line,
    height,
    angle,
    characters: line.characters.map((one) => ({ ...one, ...place(one) })),
  }));
  return {
    ...page,
    width: 2 * page.width,
    height: 2 * page.height,
    lines: [...page.lines, ...block],
  };
}

/** What is right in a reading, in the words that `reached` uses. */
export function achievements(
  reading: PageReading,
  { type, number, expiresOn }: CorpusPage['truth'],
): string[] {
  const bare = (text: string | null) => text?.toUpperCase().replace(/[^A-Z\d]/g, '');
  const isRight = {
    type: reading.type === type,
    number: bare(reading.number) === bare(number),
    offered: expiresOn
      ? reading.choices.some(({ date }) => date === expiresOn)
      : reading.expiresOn === null,
    sure: reading.sure && reading.expiresOn === expiresOn,
  };
  return Object.entries(isRight).flatMap(([name, holds]) => (holds ? name : []));
}
