import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { parseEnvironment } from '@/config/environment';

import { databaseUrlSchema, withDatabase } from '../../../server/database/connection';
import { migrateDatabase } from '../../../server/database/migrate';
import type { Database } from '../../../server/database/tables';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/**
 * `drop database ... with (force)` fails on PostgreSQL 15 while an autovacuum worker is connected,
 * because the role may not signal it. A plain drop stops such a worker itself.
 */
async function dropDatabase(database: Database, name: string): Promise<void> {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${name} and usename = current_user
  `.execute(database);
  await sql`drop database ${sql.id(name)}`.execute(database);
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
    drop: () => withDatabase(DATABASE_URL, (database) => dropDatabase(database, name)),
  };
}

/** Creates a database with every migration applied. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createEmptyDatabase();
  await migrateDatabase(temporaryDatabase.url);
  return temporaryDatabase;
}
