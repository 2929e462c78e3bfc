import { Migrator, sql } from 'kysely';

import { withDatabase } from './connection';
import * as createSchema from './migrations/001-create-schema';

const migrations = { '001-create-schema': createSchema };

/** Applies pending migrations under an advisory lock, so that processes may start together. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withDatabase(databaseUrl, async (database) => {
    const { schema } = await database
      .selectNoFrom(sql<string>`current_schema()`.as('schema'))
      .executeTakeFirstOrThrow();
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: async () => migrations },
      // Without a schema name, Kysely takes another schema's migration table for its own.
      migrationTableSchema: schema,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
