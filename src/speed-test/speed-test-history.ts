import { z } from 'zod/v3';

import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';

const MAX_RESULT_COUNT = 50;

const measuredValueSchema = z.number().finite().nonnegative();

const resultSchema = z.object({
  id: z.string().min(1),
  at: z.string().datetime(),
  downMbps: measuredValueSchema,
  upMbps: measuredValueSchema,
  latencyMs: measuredValueSchema,
  /** Null, as is `countryCode`, for a test without the VPN. */
  serverId: z.string().nullable(),
  /** Stored, because a relay leaves the server list within hours. */
  countryCode: z.string().nullable(),
});

export type SpeedTestResult = z.infer<typeof resultSchema>;

/** Results, newest first. A change applies immediately, and rejects if it could not be saved. */
export interface SpeedTestHistory extends PersistentStore<{ results: SpeedTestResult[] }> {
  addResult(result: SpeedTestResult): Promise<void>;
  deleteResult(id: string): Promise<void>;
  /** Undoes the deletion of `result`, which was at `index`. */
  restoreResult(result: SpeedTestResult, index: number): Promise<void>;
  clearResults(): Promise<void>;
}

export function createSpeedTestHistory(services: StorageServices): SpeedTestHistory {
  const store = createPersistentStore(services, {
    key: 'tern.speedTestHistory',
    version: 1,
    schema: z.object({ results: createLenientArraySchema(resultSchema) }),
    defaultValue: { results: [] },
  });

  function insertResult(result: SpeedTestResult, index: number): Promise<void> {
    return store.update(({ results }) => {
      const allResults = [...results.slice(0, index), result, ...results.slice(index)];
      return { results: allResults.slice(0, MAX_RESULT_COUNT) };
    });
  }

  return {
    ...store,
    addResult: (result) => insertResult(result, 0),
    restoreResult: insertResult,
    deleteResult: (id) =>
      store.update(({ results }) => ({ results: results.filter((result) => result.id !== id) })),
    clearResults: () => store.update({ results: [] }),
  };
}
