import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import {
  createPersistentStore,
  type KeyValueStorage,
  type ReadonlyStore,
} from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';

import type { RandomSource } from './random-source';

const subscriptionSchema = z.object({
  deviceId: z.string().uuid(),
  status: z.enum(['none', 'active', 'expired', 'pending']),
  expiresAt: z.string().datetime().nullable(),
  entitlementToken: z.string().nullable(),
  /** The token that the other fields describe. Users know it as their activation code. */
  purchaseToken: z.string().nullable(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];

export interface SubscriptionStore extends ReadonlyStore<Subscription> {
  /** Never rejects. */
  load(): Promise<void>;
  /** A failed write is only logged, because verifying `Billing`'s token gives every field again. */
  update(changes: Partial<Subscription>): void;
}

interface Dependencies {
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  random: RandomSource;
  clock: Clock;
}

const TOKEN_FIELDS = { entitlementToken: true, purchaseToken: true } as const;

/** The tokens go to secure storage. The status does not, so it survives a Keystore failure. */
export function createSubscriptionStore({
  storage,
  secureStorage,
  random,
  clock,
}: Dependencies): SubscriptionStore {
  const statusRecord = createPersistentStore(
    { storage, clock },
    {
      key: 'tern.subscription',
      version: 1,
      schema: subscriptionSchema.omit(TOKEN_FIELDS),
      defaultValue: { deviceId: random.randomUUID(), status: 'none', expiresAt: null },
    },
  );
  const tokenRecord = createPersistentStore(
    { storage: secureStorage, clock },
    {
      key: 'tern.subscriptionTokens',
      version: 1,
      schema: subscriptionSchema.pick(TOKEN_FIELDS),
      defaultValue: { entitlementToken: null, purchaseToken: null },
    },
  );

  function mergeRecords(): Subscription {
    return { ...statusRecord.getState(), ...tokenRecord.getState() };
  }

  const { getState, getInitialState, setState, subscribe } = createStore(mergeRecords);
  return {
    getState,
    getInitialState,
    subscribe,

    async load() {
      await Promise.all([statusRecord.load(), tokenRecord.load()]);
      setState(mergeRecords());
    },

    update(changes) {
      const { entitlementToken, purchaseToken, ...statusFields } = { ...getState(), ...changes };
      statusRecord.updateInBackground(statusFields);
      tokenRecord.updateInBackground({ entitlementToken, purchaseToken });
      setState(mergeRecords());
    },
  };
}
