import { z } from 'zod/v3';

import { peerResponseSchema, premiumServerSchema } from '@/api/operator-schemas';
import {
  createPersistentStore,
  type PersistentStore,
  type StorageServices,
} from '@/storage/persistent-store';

import { hasAddressCollision } from './engine/interface-address';
import type { Context } from './state-machine/transition';
import type { TunnelState } from './state-machine/tunnel-state';

const serverSchema = z.object({
  serverId: z.string(),
  countryCode: z.string(),
  latencyMs: z.number().nullable(),
});

const targetSchema = z.discriminatedUnion('source', [
  serverSchema.extend({
    source: z.literal('free'),
    relay: z.object({ ip: z.string(), port: z.number(), tlsServerName: z.string() }),
  }),
  serverSchema.extend({
    source: z.literal('premium'),
    gateway: premiumServerSchema,
    wireGuard: peerResponseSchema,
  }),
]);

const tunnelRecordSchema = z.object({
  /** The established tunnel, which leads to `lastTarget`. */
  tunnelId: z.string().nullable(),
  lastTarget: targetSchema.nullable(),
  since: z.string().datetime().nullable(),
  isAutoConnected: z.boolean(),
  snoozedAtMs: z.number().nullable(),
  dismissedWifiId: z.string().nullable(),
  /** Outlasts the session, so that a blocking interface needs no replacement for the next tunnel. */
  wireGuardAddress: z.string().nullable(),
  /**
   * The network's addresses at the session's first collision. Later collisions are ignored until
   * Retry: replacing the interface can leak, and a hostile Wi-Fi could otherwise repeat that at will.
   */
  avoidedAddresses: z.array(z.string()).nullable(),
});

/** The details of `TunnelState` that a new runtime needs, beside the engine's startup plan. */
export type TunnelRecord = z.infer<typeof tunnelRecordSchema>;

export function createTunnelRecordStore(services: StorageServices): PersistentStore<TunnelRecord> {
  return createPersistentStore(services, {
    key: 'tern.tunnel',
    version: 3,
    migrations: {
      // Version 1 kept `since` after a disconnect, and no tunnel outlasts an app update.
      1: ({ wireGuardAddress }) => ({ wireGuardAddress }),
      // Version 2 stored no peer configuration, so only a relay becomes a valid target.
      2: ({ tunnel, ...fields }) => {
        const { server, relay } = (tunnel ?? {}) as { server?: object; relay?: unknown };
        return { ...fields, lastTarget: { ...server, relay } };
      },
    },
    schema: tunnelRecordSchema,
    defaultValue: {
      tunnelId: null,
      lastTarget: null,
      since: null,
      isAutoConnected: false,
      snoozedAtMs: null,
      dismissedWifiId: null,
      wireGuardAddress: null,
      avoidedAddresses: null,
    },
  });
}

export function getTunnelRecord(
  state: TunnelState,
  previous: TunnelRecord,
  context: Context,
): TunnelRecord {
  if (state.name === 'checkingConsent') {
    return previous;
  }
  if (state.name === 'disconnecting') {
    return getTunnelRecord(state.next, previous, context);
  }
  const session = 'session' in state ? state.session : null;
  const snooze = state.name === 'snoozed' ? state : null;
  const target = state.name === 'loggingIn' ? state.login.target : null;
  const { wireGuardAddress, avoidedAddresses } = context;
  const usedAddress = session?.location.selectedSource === 'premium' ? wireGuardAddress : null;
  const hadCollision =
    previous.avoidedAddresses !== null || hasAddressCollision(usedAddress, avoidedAddresses);
  return {
    tunnelId: state.name === 'connected' ? state.tunnelId : null,
    lastTarget: session?.lastTarget ?? null,
    since: session?.since ?? null,
    isAutoConnected: (session ?? snooze)?.isAutoConnected ?? false,
    snoozedAtMs: snooze?.snoozedAtMs ?? null,
    dismissedWifiId: state.name === 'idle' ? state.dismissedWifiId : null,
    wireGuardAddress: target?.source === 'premium' ? target.wireGuard.address : wireGuardAddress,
    avoidedAddresses: session && hadCollision ? avoidedAddresses : null,
  };
}
