import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationConfig } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../../paths';
import { StartError } from '../../settings';
import type { Db } from './connection';

const CONFIG = { migrationsFolder: MIGRATIONS_DIR };

/** Drizzle applies only what is later than the database's last migration, so a newer one is untouched. */
export async function bringUpToDate<Client extends Db>(
  db: Client,
  migrate: (db: Client, config: MigrationConfig) => Promise<void>,
): Promise<void> {
  await migrate(db, CONFIG);
  const latestKnown = Math.max(...readMigrationFiles(CONFIG).map((file) => file.folderMillis));
  const unknown = await db
    .select({ id: sql`id` })
    .from(sql`drizzle.__drizzle_migrations`)
    .where(sql`created_at > ${latestKnown}`);
  if (unknown.length > 0) {
    throw new StartError(
      'This database was last opened by a newer release of Tandem Logbook. ' +
        'Install that release, or restore a backup from before the upgrade.',
    );
  }
}
