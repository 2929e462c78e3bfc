import { z } from 'zod/v3';

import {
  createPersistentStore,
  type KeyValueStorage,
  type PersistentStore,
} from '@/storage/persistent-store';

const tunnelRecordSchema = z.object({
  tunnelId: z.string().nullable(),
  wireGuardAddress: z.string().nullable(),
  serverId: z.string().nullable(),
  serverSource: z.enum(['free', 'premium']).nullable(),
  countryCode: z.string().nullable(),
  latencyMs: z.number().nullable(),
  since: z.string().datetime().nullable(),
});

/** Describes the last established tunnel, for a JavaScript runtime that starts while it runs. */
export type TunnelRecordStore = PersistentStore<z.infer<typeof tunnelRecordSchema>>;

export function createTunnelRecordStore(storage: KeyValueStorage): TunnelRecordStore {
  return createPersistentStore(storage, {
    key: 'tern.tunnel',
    version: 1,
    schema: tunnelRecordSchema,
    defaultValue: {
      tunnelId: null,
      wireGuardAddress: null,
      serverId: null,
      serverSource: null,
      countryCode: null,
      latencyMs: null,
      since: null,
    },
  });
}
