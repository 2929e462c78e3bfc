import type { OperatorApi, OperatorResult } from '@/api/operator-api';
import type { PeerResponse } from '@/api/operator-schemas';
import { createDerivedStore } from '@/storage/derived-store';
import type { KeyValueStorage, ReadonlyStore } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { PremiumError, type PremiumAccess } from './premium-access';
import type { RandomSource } from './random-source';
import type { Subscription } from './subscription';
import type { SubscriptionVerifier } from './subscription-verifier';
import { WireGuardKeys } from './wireguard-keys';

const FIRST_VERIFY_DELAY_MS = 5_000;
const MAX_VERIFY_DELAY_MS = 5 * 60_000;

interface Dependencies {
  clock: Clock;
  operatorApi: OperatorApi;
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

type EntitledRequest<T> = (entitlementToken: string) => Promise<OperatorResult<T>>;

/** The requests that need an entitlement token. */
export function createGatewayAccess(
  dependencies: Dependencies,
  store: ReadonlyStore<Subscription>,
  verifier: SubscriptionVerifier,
): PremiumAccess {
  const { operatorApi } = dependencies;
  const keys = new WireGuardKeys(dependencies);

  async function renewEntitlementToken(): Promise<string> {
    const result = await verifier.verifyCurrentToken().catch((cause: unknown) => {
      // An unreadable purchase token does not imply that the subscription has ended.
      throw new PremiumError('unreachable', { cause });
    });
    if (result === 'unreachable') {
      throw new PremiumError('unreachable');
    }
    const { entitlementToken } = store.getState();
    if (entitlementToken === null) {
      throw new PremiumError('notSubscribed');
    }
    return entitlementToken;
  }

  /** Entitlement tokens are short-lived, so a 401 only means that the next one is needed. */
  async function sendEntitledRequest<T>(request: EntitledRequest<T>): Promise<OperatorResult<T>> {
    let entitlementToken = store.getState().entitlementToken ?? (await renewEntitlementToken());
    let result = await request(entitlementToken);
    if (!result.ok && result.reason === 'unauthorized') {
      entitlementToken = await renewEntitlementToken();
      result = await request(entitlementToken);
    }
    if (!result.ok && result.reason === 'forbidden') {
      verifier.recordForbiddenRequest(entitlementToken);
      throw new PremiumError('notSubscribed');
    }
    return result;
  }

  function requestPeer(
    serverId: string,
    publicKey: string,
    signal?: AbortSignal,
  ): Promise<OperatorResult<PeerResponse>> {
    const { deviceId } = store.getState();
    return sendEntitledRequest((entitlementToken) =>
      operatorApi.provisionPeer({ deviceId, publicKey, serverId }, { entitlementToken, signal }),
    );
  }

  return {
    async listServers(signal) {
      const result = await sendEntitledRequest((entitlementToken) =>
        operatorApi.listServers({ entitlementToken, signal }),
      );
      return requireBody(result).servers;
    },

    async provisionPeer(serverId, signal) {
      let keyPair = await keys.getKeyPair();
      let result = await requestPeer(serverId, keyPair.publicKey, signal);
      if (!result.ok && result.reason === 'publicKeyInUse') {
        // The key is registered under an earlier device ID of this phone.
        keyPair = await keys.replaceKeyPair();
        result = await requestPeer(serverId, keyPair.publicKey, signal);
      }
      return { ...requireBody(result), ...keyPair };
    },

    subscribeToAccess(listener) {
      createDerivedStore(store, ({ status }) => status === 'active').subscribe(listener);
    },

    async verifyUntilActive(signal) {
      for (let delayMs = FIRST_VERIFY_DELAY_MS; !signal.aborted; delayMs *= 2) {
        const result = await verifier.verifyCurrentToken().catch(() => 'unreachable');
        if (result === 'active') {
          return;
        }
        await sleep(dependencies.clock, Math.min(delayMs, MAX_VERIFY_DELAY_MS), signal);
      }
    },
  };
}

function requireBody<T>(result: OperatorResult<T>): T {
  if (!result.ok) {
    throw new PremiumError(result.reason === 'serverUnavailable' ? result.reason : 'unreachable');
  }
  return result.body;
}
