import { createStore } from 'zustand/vanilla';

import {
  createPersistentStore,
  type KeyValueStorage,
  type ReadonlyStore,
  type StorageServices,
  type StoredRecord,
} from '@/storage/persistent-store';

import type { RandomSource } from './random-source';
import { subscriptionSchema, UNVERIFIED_FIELDS, type Subscription } from './subscription';

export interface SubscriptionStore extends ReadonlyStore<Subscription> {
  /** Until it is loaded, `deviceId` and `status` are placeholders. */
  statusRecord: StoredRecord;
  tokenRecord: StoredRecord;
  /** Reads `statusRecord` again if it is not loaded, and rejects if that fails. */
  requireStatusRecord(): Promise<void>;
  /** A failed write is only logged, because verifying `Billing`'s token gives every field again. */
  update(changes: Partial<Subscription>): void;
  /** Calls `listener` when `update` makes the status `active` or ends that. A late read does not. */
  subscribeToAccess(listener: (isActive: boolean) => void): void;
}

interface Dependencies extends StorageServices {
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

const TOKEN_FIELDS = { entitlementToken: true, purchaseToken: true } as const;
const statusSchema = subscriptionSchema.omit(TOKEN_FIELDS);
const tokenSchema = subscriptionSchema.pick(TOKEN_FIELDS);

/** The tokens go to secure storage. The status does not, so it survives a Keystore failure. */
export function createSubscriptionStore(dependencies: Dependencies): SubscriptionStore {
  const { secureStorage, random, clock } = dependencies;
  const defaultValue: Subscription = {
    ...UNVERIFIED_FIELDS,
    deviceId: random.randomUUID(),
    status: 'none',
    purchaseToken: null,
    dismissedExpiresAt: null,
  };
  const statusRecord = createPersistentStore(dependencies, {
    key: 'tern.subscription',
    version: 1,
    schema: statusSchema,
    defaultValue: statusSchema.parse(defaultValue),
  });
  const tokenRecord = createPersistentStore(
    { storage: secureStorage, clock },
    {
      key: 'tern.subscriptionTokens',
      version: 1,
      schema: tokenSchema,
      defaultValue: tokenSchema.parse(defaultValue),
    },
  );

  const { getState, getInitialState, setState, subscribe } = createStore(() => defaultValue);
  statusRecord.subscribe((fields) => setState(fields));
  tokenRecord.subscribe((fields) => setState(fields));
  const accessListeners: ((isActive: boolean) => void)[] = [];
  const isActive = (): boolean => getState().status === 'active';
  const isLoaded = (): boolean => statusRecord.readStatus.getState() === 'loaded';

  return {
    getState,
    getInitialState,
    subscribe,
    statusRecord,
    tokenRecord,
    subscribeToAccess: (listener) => void accessListeners.push(listener),

    async requireStatusRecord() {
      if (!isLoaded()) {
        await statusRecord.load();
      }
      if (!isLoaded()) {
        throw new Error('The record tern.subscription, which holds deviceId, cannot be read');
      }
    },

    update(changes) {
      const wasActive = isActive();
      // Each schema strips the other record's fields.
      tokenRecord.updateInBackground(tokenSchema.partial().parse(changes));
      statusRecord.updateInBackground(statusSchema.partial().parse(changes));
      if (isActive() !== wasActive) {
        accessListeners.forEach((listener) => listener(!wasActive));
      }
    },
  };
}
