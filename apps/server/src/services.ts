import { openDatabase, type Database } from './adapters/database/connection';
import { deriveKeys, storedSecret, type Keys } from './adapters/keys';
import { createMailer, type Mailer } from './adapters/mail';
import { createDocumentReader, type DocumentReader } from './adapters/recognition/document-reader';
import type { Settings } from './settings';

/** What the routes need from outside the process. */
export interface Services {
  settings: Settings;
  database: Database;
  keys: Keys;
  mailer: Mailer;
  reader: DocumentReader;
  now: () => Date;
}

export async function openServices(settings: Settings): Promise<Services> {
  return {
    settings,
    keys: deriveKeys(settings.SECRET ?? (await storedSecret(settings.DATA_DIR))),
    mailer: createMailer(settings),
    reader: createDocumentReader(),
    database: await openDatabase(settings),
    now: () => new Date(),
  };
}

export async function closeServices({ reader, database }: Services): Promise<void> {
  await Promise.all([reader.close(), database.close()]);
}
