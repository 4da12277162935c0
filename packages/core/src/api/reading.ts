import { z } from 'zod';
import { isoDate } from '../dates';
import { wholeNumber } from '../fields';
import { DOCUMENT_TYPES } from './documents';
import { endpoint } from './endpoint';

export const MAX_PDF_PAGES = 10;

const fraction = z.number().min(0).max(1);

/** Fractions of the upright photo: the one that was sent, turned clockwise by `rotation`. */
const point = z.object({ x: fraction, y: fraction });
const box = point.extend({ width: fraction, height: fraction });
export type PhotoBox = z.output<typeof box>;

/** Top left, top right, bottom right, bottom left. */
const corners = z.array(point).length(4);
export type PageCorners = z.output<typeof corners>;

/** Degrees clockwise, on top of any turn that the file's EXIF data asks for. */
const rotation = z.literal([0, 90, 180, 270], 'Turn by 0, 90, 180 or 270');
export type Rotation = z.output<typeof rotation>;

const photoProblem = z.enum(['blurry', 'glare', 'dark', 'cutOff', 'notADocument']);
export type PhotoProblem = z.output<typeof photoProblem>;

const dateChoice = z.object({ date: isoDate, label: z.string(), box });
export type DateChoice = z.output<typeof dateChoice>;

const reading = z.object({
  type: z.enum(DOCUMENT_TYPES).nullable(),
  title: z.string().nullable().describe('A suggestion, for the type other'),
  number: z.string().nullable(),
  expiresOn: isoDate.nullable(),
  sure: z.boolean().describe('Whether expiresOn may be filled in without asking'),
  noExpiry: z.boolean().describe('Whether the document itself shows that it does not expire'),
  choices: z.array(dateChoice).describe('Every date on offer, best first, expiresOn included'),
  problems: z.array(photoProblem).describe('What a new photo should mend, the likeliest first'),
  page: z.int().describe('The page of a PDF that was read, from 1. Boxes and size are its own'),
  pages: z.int(),
  rotation,
  size: z.object({ width: z.int(), height: z.int() }).describe('The upright photo as it was read'),
  corners: corners.nullable().describe("The page's outline, only when it holds all the text"),
});
export type Reading = z.output<typeof reading>;

/** Whether the corners run clockwise round a shape with no dent. */
export function isPageShape(outline: PageCorners): boolean {
  return outline.every((corner, index) => {
    const before = outline.at(index - 1) ?? corner;
    const after = outline[(index + 1) % outline.length] ?? corner;
    const turn =
      (corner.x - before.x) * (after.y - corner.y) - (corner.y - before.y) * (after.x - corner.x);
    return turn > 0.01;
  });
}

/** The `corners` query parameter: `x1,y1,x2,y2,x3,y3,x4,y4`. */
export function cornersParameter(outline: PageCorners): string {
  return outline.flatMap(({ x, y }) => [x.toFixed(4), y.toFixed(4)]).join(',');
}

const cornersFromParameter = z
  .string()
  .regex(/^[\d.]{1,20}(,[\d.]{1,20}){7}$/, 'Give four corners as eight numbers from 0 to 1')
  .transform((text) => {
    const numbers = text.split(',').map(Number);
    return [0, 2, 4, 6].map((at) => ({ x: numbers[at] ?? NaN, y: numbers[at + 1] ?? NaN }));
  })
  .pipe(corners.refine(isPageShape, 'The corners must run clockwise round the page'));

export const readingApi = {
  /** Fails with `readerBusy` or `readerFailed` when the details have to be typed. */
  read: endpoint({
    method: 'POST',
    path: '/documents/read',
    summary: 'Read the type, number and expiry date from a photo or PDF. Nothing is kept',
    access: 'signedIn',
    upload: 'image',
    takesPdf: true,
    reply: reading,
  }),
  straighten: endpoint({
    method: 'POST',
    path: '/documents/straighten',
    summary: 'Turn a photo upright and straighten its page, without metadata. Nothing is kept',
    access: 'signedIn',
    upload: 'image',
    query: z.object({
      rotation: z.coerce.number<number>().pipe(rotation).default(0),
      corners: cornersFromParameter.optional(),
    }),
    download: 'image/jpeg',
  }),
  pdfPage: endpoint({
    method: 'POST',
    path: '/documents/pdf-page',
    summary: 'Draw one page of a PDF. Nothing is kept',
    access: 'signedIn',
    upload: 'image',
    takesPdf: true,
    query: z.object({ page: wholeNumber(1, MAX_PDF_PAGES).default(1) }),
    download: 'image/jpeg',
  }),
};
