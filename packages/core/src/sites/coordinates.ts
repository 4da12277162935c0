import { visibleText } from '../fields';

export interface Coordinates {
  lat: number;
  lon: number;
}

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** Latitude then longitude as map links hold them. */
const PINS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?${DECIMAL},[+ ]*${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[+ ]*${DECIMAL}`,
  `[?&]lat=${DECIMAL}&(?:lon|lng)=${DECIMAL}`,
  `^geo:${DECIMAL},${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const MAP_CENTRES = [`@${DECIMAL},${DECIMAL}`, String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`].map(
  (pattern) => new RegExp(pattern),
);

/** The middle of a route or of a list of results is no place that anyone chose. */
const ROUTE_OR_SEARCH = /\/(dir|directions|search)[/?]/i;

/** One angle: degrees, then perhaps minutes and seconds, with a sign or a compass letter. */
const ANGLE = new RegExp(
  String.raw`^(?<before>[NSEW])? ?(?<sign>[-+])?(?<degrees>\d+(?:[.,]\d+)?)` +
    String.raw`(?:(?: ?° ?| )(?<minutes>\d+(?:[.,]\d+)?)(?:(?: ?' ?| )(?<seconds>\d+(?:[.,]\d+)?) ?"?| ?')?| ?°)?` +
    String.raw` ?(?<after>[NSEW])?$`,
);

interface Angle {
  value: number;
  letter: string | undefined;
  /** How many of degrees, minutes and seconds were given. */
  parts: number;
  /** Whole degrees and nothing else, which is also what half of `46,18` looks like. */
  bare: boolean;
}

function readAngle(text: string): Angle | undefined {
  const found: Partial<Record<string, string>> = ANGLE.exec(text)?.groups ?? {};
  const letter = found.before ?? found.after;
  const parts = [found.degrees, found.minutes, found.seconds]
    .filter((part) => part !== undefined)
    .map((part) => Number(part.replace(',', '.')));
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (degrees === undefined || minutes >= 60 || seconds >= 60) return undefined;
  if ((found.before && found.after) || (letter && found.sign)) return undefined;
  if (!parts.slice(0, -1).every(Number.isInteger)) return undefined;

  const negative = found.sign === '-' || letter === 'S' || letter === 'W';
  const size = degrees + minutes / 60 + seconds / 3600;
  const bare = /^[-+]?\d+$/.test(text);
  return { value: negative ? 0 - size : size, letter, parts: parts.length, bare };
}

function onEarth(place: Coordinates): Coordinates | undefined {
  return Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180 ? place : undefined;
}

function pairOf(first: Angle | undefined, second: Angle | undefined) {
  if (!first || !second || first.parts !== second.parts) return undefined;
  const letters = (first.letter ?? '') + (second.letter ?? '');
  if (/^[EW][NS]$/.test(letters)) return onEarth({ lat: second.value, lon: first.value });
  return /^([NS][EW])?$/.test(letters)
    ? onEarth({ lat: first.value, lon: second.value })
    : undefined;
}

/** Tries every place where the text could divide in two, and takes a reading only if it is alone. */
function readPair(text: string): Coordinates | undefined {
  const readings = new Map<string, Coordinates>();
  for (let cut = 1; cut < text.length; cut++) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    const divider = /^ ?[,;/]? ?/.exec(tail)?.[0] ?? '';
    if (divider === '' && !/[NSEW]/.test(text.slice(cut - 1, cut + 1))) continue;
    const [first, second] = [readAngle(head), readAngle(tail.slice(divider.length))];
    const place = pairOf(first, second);
    const decimalComma = divider === ',' && (first?.bare === true || second?.bare === true);
    if (place && !decimalComma) readings.set(formatCoordinates(place), place);
  }
  return readings.size === 1 ? [...readings.values()][0] : undefined;
}

function readLink(link: string): Coordinates | undefined {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const patterns = ROUTE_OR_SEARCH.test(plain) ? PINS : [...PINS, ...MAP_CENTRES];
  const [, lat = 0, lon = 0] = patterns.map((pattern) => pattern.exec(plain)).find(Boolean) ?? [];
  const place = { lat: Number(lat), lon: Number(lon) };
  // A link says 0,0 when it has only a name to search for.
  return place.lat === 0 && place.lon === 0 ? undefined : onEarth(place);
}

export function isLink(text: string): boolean {
  return /https?:\/\/|^geo:/i.test(text);
}

/** Coordinates as people paste them: decimal, with decimal commas, in degrees and minutes, or a link. */
export function readCoordinates(pasted: string): Coordinates | undefined {
  const text = visibleText(pasted);
  if (isLink(text)) return readLink(text);
  return readPair(
    text
      .toUpperCase()
      .replace(/[−–]/g, '-')
      .replace(/[º˚]/g, '°')
      .replace(/[′’‘´]/g, "'")
      .replace(/[″”“]|''/g, '"')
      .replace(/^[([]|[)\]]$/g, '')
      .replace(/\s+/g, ' '),
  );
}

/** In full, so that reading it back gives the same place. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  const plain = (degrees: number) => (Math.abs(degrees) < 1e-6 ? 0 : degrees);
  return `${plain(lat)}, ${plain(lon)}`;
}

/** `46.18060° N, 13.77940° E`, to about a metre. */
export function describeCoordinates({ lat, lon }: Coordinates): string {
  const size = (degrees: number) => `${Math.abs(degrees).toFixed(5)}°`;
  return `${size(lat)} ${lat < 0 ? 'S' : 'N'}, ${size(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
