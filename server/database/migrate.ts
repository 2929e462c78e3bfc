import { Migrator, sql } from 'kysely';

import { withDatabase } from './connection';
import * as createSchema from './migrations/001-create-schema';
import * as addPayments from './migrations/002-add-payments';
import type { Database } from './tables';

const migrations = { '001-create-schema': createSchema, '002-add-payments': addPayments };

export async function getCurrentSchemaName(database: Database): Promise<string> {
  const { name } = await database
    .selectNoFrom(sql<string>`current_schema()`.as('name'))
    .executeTakeFirstOrThrow();
  return name;
}

/** Applies pending migrations under an advisory lock, so that processes may start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withDatabase(databaseUrl, async (database) => {
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: async () => migrations },
      // Without a schema name, Kysely takes another schema's migration table for its own.
      migrationTableSchema: await getCurrentSchemaName(database),
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
