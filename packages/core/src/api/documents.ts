import { z } from 'zod';
import { instant, isoDate } from '../dates';
import { clearable, id, text, wholeNumber } from '../fields';
import { byId, endpoint, pageOf } from './endpoint';

export const DOCUMENT_TYPES = ['licence', 'medical', 'insurance', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const SIDES = ['front', 'back'] as const;
export type Side = (typeof SIDES)[number];

/** The long side of a photo as it is sent and kept, in pixels. */
export const SCAN_SIZE = 2400;

export const documentFields = z.object({
  type: z.enum(DOCUMENT_TYPES, 'Choose a type'),
  title: text(80).optional(),
  number: text(60, 'Enter the number'),
  /** Null when it does not expire. */
  expiresOn: isoDate.nullable(),
});
export type DocumentFields = z.output<typeof documentFields>;

export const TITLE_NEEDED = 'Give it a title, such as First aid';

/** The type `other` says nothing in a list, an alert or a calendar. */
export function lacksTitle({ type, title }: { type: string; title?: string }): boolean {
  return type === 'other' && !title?.trim();
}

const side = z.enum(SIDES, 'Choose front or back');

/** What may go with the fields of any save. */
const saveOptions = {
  consent: z
    .object({ after: instant.nullable() })
    .optional()
    .describe(
      'Consents to medicals being kept. `after` is the `withdrawnAt` that the pilot last saw: a later withdrawal stands',
    ),
  unread: z
    .array(side)
    .max(SIDES.length)
    .optional()
    .describe('Attached photos to read first, so as to turn them upright and check their type'),
};

const newDocument = documentFields
  .extend({
    id,
    renewsId: clearable(id).describe(
      'Joins the series of that document, if it is still there and of the same type',
    ),
    ...saveOptions,
  })
  .refine((document) => !lacksTitle(document), { path: ['title'], error: TITLE_NEEDED });
export type NewDocument = z.output<typeof newDocument>;

const documentChanges = documentFields.partial().extend({
  seriesId: id.optional().describe("Another document's, to join it, or a new one, to stand alone"),
  removeScans: z.array(side).max(SIDES.length).optional(),
  ...saveOptions,
});
export type DocumentChanges = z.output<typeof documentChanges>;

export const pilotDocument = z.object({
  id: z.string(),
  seriesId: z.string().describe('Shared by a document and its renewals'),
  type: z.enum(DOCUMENT_TYPES),
  title: z.string(),
  number: z.string(),
  expiresOn: z.string().nullable(),
  imageRef: z.string().nullable().describe('Changes whenever the scan of the front does'),
  backImageRef: z.string().nullable(),
  pdfPages: z.int().nullable().describe('How many pages the front has, when it is a PDF'),
  createdAt: z.string(),
});
export type PilotDocument = z.output<typeof pilotDocument>;

const bySide = z.object({ side: side.default('front') });

const consent = z.object({
  givenAt: z.string().nullable(),
  withdrawnAt: z.string().nullable().describe('The last withdrawal'),
});
export type MedicalConsent = z.output<typeof consent>;

export const documentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/documents',
    summary: "The pilot's documents, renewed ones too",
    access: 'signedIn',
    reply: pageOf(pilotDocument),
  }),
  get: endpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: 'One document',
    access: 'signedIn',
    params: byId,
    reply: pilotDocument,
  }),
  create: endpoint({
    method: 'POST',
    path: '/documents',
    summary: 'Add or renew a document, with its scans or not at all. A medical needs consent',
    access: 'queuedEntry',
    body: newDocument,
    attachments: SIDES,
    takesPdf: true,
    reply: pilotDocument,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/documents/:id',
    summary: 'Change the fields and scans that are sent, all or none',
    access: 'queuedEntry',
    params: byId,
    body: documentChanges,
    attachments: SIDES,
    takesPdf: true,
    reply: pilotDocument,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a document and its scans',
    access: 'signedIn',
    params: byId,
  }),
  putImage: endpoint({
    method: 'POST',
    path: '/documents/:id/image',
    summary: 'Keep or replace the scan of one side. The front may be a PDF',
    access: 'queuedEntry',
    params: byId,
    query: bySide,
    upload: 'image',
    takesPdf: true,
    reply: pilotDocument,
  }),
  image: endpoint({
    method: 'GET',
    path: '/documents/:id/image',
    summary: 'The scan of one side: a JPEG, or the PDF as it came',
    access: 'signedIn',
    params: byId,
    query: bySide,
    download: ['image/jpeg', 'application/pdf'],
  }),
  page: endpoint({
    method: 'GET',
    path: '/documents/:id/page',
    summary: 'One page of the front, as a picture. A photo has one page',
    access: 'signedIn',
    params: byId,
    query: z.object({ page: wholeNumber(1, 999).default(1) }),
    download: 'image/jpeg',
  }),
  removeImage: endpoint({
    method: 'DELETE',
    path: '/documents/:id/image',
    summary: 'Delete the scan of one side',
    access: 'signedIn',
    params: byId,
    query: bySide,
  }),
  consent: endpoint({
    method: 'GET',
    path: '/documents/consent',
    summary: 'When the pilot consented to medicals being kept, if they have',
    access: 'signedIn',
    reply: consent,
  }),
  giveConsent: endpoint({
    method: 'PUT',
    path: '/documents/consent',
    summary: 'Record explicit consent to keep medicals, which are health data',
    access: 'signedIn',
    reply: consent,
  }),
  withdrawConsent: endpoint({
    method: 'DELETE',
    path: '/documents/consent',
    summary: 'Withdraw that consent, which deletes every medical and its scans',
    access: 'signedIn',
    query: z.object({
      askedAt: instant.optional().describe('Makes a repeat harmless: it spares a newer consent'),
    }),
  }),
};
