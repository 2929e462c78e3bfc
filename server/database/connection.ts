import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { type ClientConfig, DatabaseError, Pool, type QueryResult } from 'pg';

import { requiredVariableSchema } from '@/config/environment';

import type { Database, Tables } from './tables';
import { getErrorMessage, type Logger } from '../process/logger';

export interface ConnectionOptions {
  databaseUrl: string;
  /** Limits both the wait for a connection and each query. */
  timeoutMs: number;
  logger: Logger;
}

const MAINTENANCE_TIMEOUT_MS = 60_000;
// Long enough that a burst of requests seldom has to wait for new connections.
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;

// PostgreSQL manual, appendix A: connection exception, transaction rollback, insufficient
// resources, operator intervention, and a write to a server that has become a standby.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006)/;

export const databaseUrlSchema = requiredVariableSchema.regex(
  /^postgres(ql)?:\/\//,
  'must be a postgres:// URL',
);

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super(`PostgreSQL at DATABASE_URL is unavailable: ${getErrorMessage(cause)}`, { cause });
  }
}

export function getClientConfig({ databaseUrl, timeoutMs }: ConnectionOptions): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    // Releases the row locks of a process that lost its network in the middle of a transaction.
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

/** Returns a pooled client that reports every kind of outage as `DatabaseUnavailableError`. */
async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let outageError: DatabaseUnavailableError | undefined;

  async function executeQuery(text: string, parameters: unknown[]): Promise<QueryResult> {
    // Otherwise the rollback on a dead connection would wait for a second timeout.
    if (outageError) {
      throw outageError;
    }
    try {
      return await client.query(text, parameters);
    } catch (error) {
      if (error instanceof DatabaseError && !TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')) {
        throw error;
      }
      outageError = new DatabaseUnavailableError(error);
      throw outageError;
    }
  }

  return {
    // The cast omits the overload for cursors, which the dialect is not configured to use.
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(outageError ?? shouldDestroy),
  };
}

export function createDatabase(options: ConnectionOptions): Database {
  const pool = new Pool({
    ...getClientConfig(options),
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process, and the pool listens only to idle clients.
  const logError = (error: Error): void => {
    options.logger.warn(`Lost a database connection: ${error.message}`);
  };
  pool.on('error', logError);
  pool.on('acquire', (client) => client.on('error', logError));
  pool.on('release', (_error, client) => client.off('error', logError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
  });
}

/** Runs a one-off task, such as a migration or an admin command, on a pool of its own. */
export async function withDatabase<Result>(
  databaseUrl: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase({
    databaseUrl,
    timeoutMs: MAINTENANCE_TIMEOUT_MS,
    logger: console,
  });
  try {
    return await task(database);
  } finally {
    await database.destroy();
  }
}
