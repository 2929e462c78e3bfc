import type { OperatorApi, OperatorFailureReason, OperatorResult } from '@/api/operator-api';
import type { PeerRequest, PeerResponse } from '@/api/operator-schemas';
import type { KeyValueStorage } from '@/storage/persistent-store';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { PremiumError, type PremiumAccess } from './premium-access';
import type { RandomSource } from './random-source';
import { getRequestFailure, isRequestFailure } from './request-failure';
import { getVerificationAgeMs } from './subscription';
import type { SubscriptionStore } from './subscription-store';
import type { SubscriptionVerifier } from './subscription-verifier';
import type { VerificationResult } from './verification';
import { WireGuardKeys, type KeyPair } from './wireguard-keys';

const FIRST_VERIFY_DELAY_MS = 5_000;
const MAX_VERIFY_DELAY_MS = 5 * 60_000;
const HOUR_MS = 60 * 60_000;
/** The API refuses an older token, so sending one would only cost a request. */
const ENTITLEMENT_LIFETIME_MS = 15 * 60_000;

/** After each of these, a verify gives a new entitlement token or the reason why there is none. */
const ENTITLEMENT_REFUSALS: OperatorFailureReason[] = [
  'invalidEntitlementToken',
  'deviceMismatch',
  'deviceReplaced',
  'subscriptionInactive',
  'subscriptionRevoked',
];
const GATEWAY_FAILURES: OperatorFailureReason[] = ['serverNotFound', 'gatewayUnavailable'];

interface Dependencies {
  clock: Clock;
  operatorApi: OperatorApi;
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

type EntitledRequest<T> = (entitlementToken: string) => Promise<OperatorResult<T>>;

/** The requests of a paid connection. None of them takes another phone's slot. */
export function createGatewayAccess(
  dependencies: Dependencies,
  store: SubscriptionStore,
  verifier: SubscriptionVerifier,
): PremiumAccess {
  const { operatorApi, clock } = dependencies;
  const keys = new WireGuardKeys(dependencies);

  function verifySubscription(): Promise<VerificationResult> {
    // Unreadable storage does not imply that the subscription has ended.
    return verifier.verifyCurrentToken({ claimSlot: false }).catch(() => 'unreachable');
  }

  function isVerifiedWithin(durationMs: number): boolean {
    return getVerificationAgeMs(store.getState(), clock.now()) < durationMs;
  }

  async function renewEntitlementToken(): Promise<string> {
    const result = await verifySubscription();
    if (isRequestFailure(result)) {
      throw new PremiumError(result);
    }
    const { entitlementToken } = store.getState();
    if (entitlementToken === null) {
      throw new PremiumError(result === 'active' ? 'unreachable' : 'notSubscribed');
    }
    return entitlementToken;
  }

  async function sendEntitledRequest<T>(request: EntitledRequest<T>): Promise<OperatorResult<T>> {
    const { entitlementToken } = store.getState();
    const isTokenValid = entitlementToken !== null && isVerifiedWithin(ENTITLEMENT_LIFETIME_MS);
    const result = await request(isTokenValid ? entitlementToken : await renewEntitlementToken());
    const isRefused = !result.ok && ENTITLEMENT_REFUSALS.includes(result.reason);
    return isRefused ? request(await renewEntitlementToken()) : result;
  }

  function requestPeer(
    request: Pick<PeerRequest, 'serverId' | 'replacedAddress'>,
    { publicKey }: KeyPair,
  ): Promise<OperatorResult<PeerResponse>> {
    return sendEntitledRequest((entitlementToken) => {
      const { deviceId } = store.getState();
      return operatorApi.provisionPeer({ deviceId, publicKey, ...request }, { entitlementToken });
    });
  }

  return {
    subscribeToAccess: store.subscribeToAccess,

    async listServers(signal) {
      const result = await sendEntitledRequest((entitlementToken) =>
        operatorApi.listServers({ entitlementToken, signal }),
      );
      return requireBody(result).servers;
    },

    async provisionPeer(serverId, options) {
      const request = { serverId, replacedAddress: options?.replacedAddress };
      let keyPair = options?.replacesKey ? keys.getNextKeyPair() : await keys.getKeyPair();
      let result = await requestPeer(request, keyPair);
      if (!result.ok && result.reason === 'publicKeyInUse') {
        // The key is registered under an earlier device ID of this phone.
        keyPair = keys.getNextKeyPair();
        result = await requestPeer(request, keyPair);
      }
      const peer = requireBody(result);
      await keys.adoptKeyPair(keyPair);
      return peer;
    },

    async getPrivateKey() {
      return store.getState().status === 'active' ? (await keys.getKeyPair()).privateKey : null;
    },

    async verifyUntilActive(signal) {
      for (let delayMs = FIRST_VERIFY_DELAY_MS; !signal.aborted; delayMs *= 2) {
        const result = store.getState().refusal ?? (await verifySubscription());
        if (result !== 'expired' && result !== 'pending' && !isRequestFailure(result)) {
          return;
        }
        await sleep(clock, Math.min(delayMs, MAX_VERIFY_DELAY_MS), signal);
      }
    },

    async verifyHourly(signal) {
      while (!signal.aborted) {
        if (!isVerifiedWithin(HOUR_MS)) {
          await verifySubscription();
        }
        // Timers pause in deep sleep, so one timer of an hour could take a day.
        await sleep(clock, MAX_VERIFY_DELAY_MS, signal);
      }
    },
  };
}

function requireBody<T>(result: OperatorResult<T>): T {
  if (result.ok) {
    return result.body;
  }
  const { reason } = result;
  throw new PremiumError(
    GATEWAY_FAILURES.includes(reason) ? 'serverUnavailable' : getRequestFailure(reason),
  );
}
