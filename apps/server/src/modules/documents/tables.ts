import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { DOCUMENT_TYPES, SIDES } from '@tandem/core/api/documents';
import { instant } from '../../adapters/database/columns';
import { callerId, rowRights } from '../../adapters/database/rights';
import { profiles } from '../profile';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

const owner = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const medicalConsents = pgTable(
  'medical_consents',
  { ownerId: owner().primaryKey(), givenAt: instant().notNull() },
  (table) => rowRights({ owner: sql`${table.ownerId} = ${callerId}` }),
);

/** The last one, so that a consent which waited on some phone cannot undo it. */
export const consentWithdrawals = pgTable(
  'consent_withdrawals',
  { ownerId: owner().primaryKey(), withdrawnAt: instant().notNull() },
  (table) => rowRights({ owner: sql`${table.ownerId} = ${callerId}` }),
);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    ownerId: owner(),
    seriesId: uuid().notNull(),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    title: text().notNull().default(''),
    number: text().notNull(),
    expiresOn: date(),
    imageRef: uuid(),
    backImageRef: uuid(),
    pdfPages: integer(),
    /** Makes the database itself keep a medical only while its consent stands. */
    consentId: uuid()
      .generatedAlwaysAs(sql`case when "type" = 'medical' then "owner_id" end`)
      .references(() => medicalConsents.ownerId, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.consentId),
    ...rowRights({ owner: sql`${table.ownerId} = ${callerId}` }),
  ],
);

export const scans = pgTable(
  'scans',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    side: text({ enum: SIDES }).notNull(),
    ownerId: uuid().notNull(),
    encrypted: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.side] }),
    ...rowRights({ owner: sql`${table.ownerId} = ${callerId}` }),
  ],
);

/** So that a save which is sent again does not bring a deleted document back. */
export const deletedDocuments = pgTable(
  'deleted_documents',
  { ownerId: owner(), id: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    ...rowRights({ owner: sql`${table.ownerId} = ${callerId}` }),
  ],
);
