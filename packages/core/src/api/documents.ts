import { z } from 'zod';
import { isoDate } from '../dates';
import { clearable, id, text } from '../fields';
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

const newDocument = documentFields.extend({
  id,
  /** The document that this one succeeds, which is then kept as history. */
  renewsId: clearable(id),
});

export const pilotDocument = z.object({
  id: z.string(),
  seriesId: z.string().describe('Shared by a document and its renewals. The newest is current'),
  type: z.enum(DOCUMENT_TYPES),
  title: z.string(),
  number: z.string(),
  expiresOn: z.string().nullable(),
  imageRef: z.string().nullable().describe('Changes whenever the scan of the front does'),
  backImageRef: z.string().nullable(),
  createdAt: z.string(),
});
export type PilotDocument = z.output<typeof pilotDocument>;

const bySide = z.object({ side: z.enum(SIDES, 'Choose front or back').default('front') });

const consent = z.object({ givenAt: z.string().nullable() });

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
    summary: 'Add or renew a document. A medical needs consent first: PUT /documents/consent',
    access: 'queuedEntry',
    body: newDocument,
    reply: pilotDocument,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/documents/:id',
    summary: 'Edit a document',
    access: 'queuedEntry',
    params: byId,
    body: documentFields.partial(),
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
    summary: 'Keep or replace the scan of one side',
    access: 'queuedEntry',
    params: byId,
    query: bySide,
    upload: 'image',
    reply: pilotDocument,
  }),
  image: endpoint({
    method: 'GET',
    path: '/documents/:id/image',
    summary: 'The scan of one side',
    access: 'signedIn',
    params: byId,
    query: bySide,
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
  }),
};
