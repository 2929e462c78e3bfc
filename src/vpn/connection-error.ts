import type { ConnectionErrorCode } from './connection-state';

/** An expected reason why no tunnel could be established. */
export class ConnectionError extends Error {
  constructor(readonly code: ConnectionErrorCode) {
    super(`Connection failed with code ${code}`);
  }
}

/** Resolves to the code of the `ConnectionError` that `attempt` rejects with, or null on success. */
export async function catchErrorCode(attempt: Promise<void>): Promise<ConnectionErrorCode | null> {
  try {
    await attempt;
    return null;
  } catch (error) {
    if (error instanceof ConnectionError) {
      return error.code;
    }
    throw error;
  }
}
