import { z } from 'zod/v3';

import {
  createPersistentStore,
  type ReadonlyStore,
  type StorageServices,
} from '@/storage/persistent-store';
import { createLenientArraySchema } from '@/storage/record-format';
import { getIsoTime } from '@/time/clock';

const MAX_EVENT_COUNT = 200;
const WRITE_DELAY_MS = 500;

/**
 * The log goes into the problem report, so it holds identifiers from the app's own code and no free
 * text: an error message can quote a token, an address or an app's name.
 */
const identifierSchema = z
  .string()
  .regex(/^[A-Za-z_.]{1,48}$/)
  .catch('unknown');

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('transition'),
    /** The name of the new `TunnelState`, and the event that led to it. */
    state: identifierSchema,
    cause: identifierSchema,
    errorCode: identifierSchema.nullable(),
    countryCode: identifierSchema.nullable(),
    serverSource: identifierSchema.nullable(),
    retryCount: z.number(),
    isTrafficBlocked: z.boolean(),
  }),
  z.object({
    type: z.literal('networkChanged'),
    status: z.enum(['online', 'offline', 'captivePortal']),
    wifi: z.enum(['none', 'public', 'private']),
  }),
  z.object({ type: z.literal('tunnelStalled') }),
  z.object({ type: z.literal('tunnelResumed') }),
  z.object({
    type: z.literal('failure'),
    operation: z.enum([
      'listDownload',
      'probe',
      'search',
      'login',
      'tunnel',
      'ipLookup',
      'operatorRequest',
      'engineCall',
      'storageRead',
      'storageWrite',
    ]),
    /** A failure reason, an error's name or a storage key. */
    cause: identifierSchema,
    /** Set when one event stands for several probes. */
    count: z.number().optional(),
  }),
  z.object({
    type: z.literal('javaScriptCrashed'),
    errorName: identifierSchema,
    functionNames: z.array(identifierSchema),
  }),
]);

const entrySchema = z.object({ at: z.string().datetime(), event: eventSchema });

export type LogEvent = z.infer<typeof eventSchema>;
export type LogEntry = z.infer<typeof entrySchema>;

/** The last transitions and failures, oldest first. They are kept across restarts. */
export interface EventLog {
  store: ReadonlyStore<{ entries: LogEntry[] }>;
  load(): Promise<void>;
  /** `at` is an ISO time, and defaults to the current one. */
  recordEvent(event: LogEvent, at?: string): void;
}

export function createEventLog(services: StorageServices): EventLog {
  const store = createPersistentStore(services, {
    key: 'tern.eventLog',
    version: 1,
    schema: z.object({ entries: createLenientArraySchema(entrySchema) }),
    defaultValue: { entries: [] },
    writeDelayMs: WRITE_DELAY_MS,
  });

  return {
    store,
    load: store.load,
    recordEvent(event, at = getIsoTime(services.clock)) {
      const entry = { at, event: eventSchema.parse(event) };
      store.updateInBackground(({ entries }) => ({
        entries: [...entries, entry].slice(-MAX_EVENT_COUNT),
      }));
    },
  };
}

/** Returns the code of an axios or Expo error, or else the name. The message is never logged. */
export function getErrorCause(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  return 'code' in error && typeof error.code === 'string' ? error.code : error.name;
}
