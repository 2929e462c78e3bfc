import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { parseEnvironment } from '@/config/environment';

import { databaseUrlSchema, withDatabase } from '../../../server/database/connection';
import { migrateDatabase } from '../../../server/database/migrate';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database beside the one at DATABASE_URL, whose role needs CREATEDB. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const { DATABASE_URL } = parseEnvironment({ DATABASE_URL: databaseUrlSchema }, process.env);
  const name = `tern_test_${randomBytes(8).toString('hex')}`;
  await withDatabase(DATABASE_URL, (database) =>
    sql`create database ${sql.id(name)}`.execute(database),
  );

  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => {
      await withDatabase(DATABASE_URL, (database) =>
        sql`drop database ${sql.id(name)} with (force)`.execute(database),
      );
    },
  };
}

/** Creates a database with every migration applied. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createEmptyDatabase();
  await migrateDatabase(temporaryDatabase.url);
  return temporaryDatabase;
}
