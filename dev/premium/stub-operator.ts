import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ConnectionFailureReason, DownloadFailure } from '@/api/http-transport';
import {
  peerRequestSchema,
  verifyRequestSchema,
  type ErrorCode,
  type PeerResponse,
  type VerifyRequest,
  type VerifyResponse,
} from '@/api/operator-schemas';
import type { Clock } from '@/time/clock';
import { sleep } from '@/time/sleep';

import { fakeRandomSource } from './fake-random-source';
import { SAMPLE_GATEWAYS, type SampleGateway } from './sample-gateways';
import {
  createStubSubscriptions,
  DEVICE_LIMIT,
  recordDeviceUse,
  type StubSubscription,
} from './stub-subscriptions';
import type { FakeVpnEngine } from '../fakes/fake-vpn-engine';

const DAY_MS = 24 * 60 * 60_000;
const PERIOD_MS = 30 * DAY_MS;
const ENTITLEMENT_LIFETIME_MS = 15 * 60_000;
const GATEWAY_PUBLIC_KEY = btoa('tern-sample-gateway-public-key-1');

export interface RecordedRequest {
  path: string;
  authorization: string | null;
  body: string | null;
}

interface StubResponse {
  status: number;
  data: unknown;
}

interface OperatorBehavior {
  /** The stub gets the requests also when the preview has a real API. */
  replacesRealApi: boolean;
  isReachable: boolean;
  /** What the engine reports while `isReachable` is false. */
  connectionFailure: ConnectionFailureReason;
  /** Beyond the request's timeout, the request times out. */
  responseDelayMs: number;
  /** Sent in place of every response, as a failing API or a proxy does. */
  forcedResponse: StubResponse | null;
  /** The end of the active test subscription, and of the other two once they are paid. */
  expiresAtMs: number;
  isPendingPaymentConfirmed: boolean;
  isExpiredSubscriptionRenewed: boolean;
  isRevoked: boolean;
  servers: SampleGateway[];
  /** Gateways that are still listed but accept no peer. */
  unavailableServerIds: string[];
}

interface Entitlement {
  subscription: StubSubscription;
  deviceId: string;
  expiresAtMs: number;
}

/** Responds to the production client as the operator API does, for the test purchase tokens. */
export class StubOperator {
  behavior: OperatorBehavior;
  readonly requests: RecordedRequest[] = [];
  private subscriptions = createStubSubscriptions();
  private addressOffset = 2;
  private readonly entitlementsByAuthorization = new Map<string | null, Entitlement>();

  constructor(
    private readonly clock: Clock,
    private readonly engine: Pick<FakeVpnEngine, 'isLinkWorking'>,
  ) {
    this.behavior = createDefaultBehavior(clock);
  }

  get deviceIds(): string[] {
    return this.subscriptions.flatMap((subscription) => subscription.deviceIds);
  }

  private get tunnelAddress(): string {
    return `100.80.0.${this.addressOffset}/32`;
  }

  resetBehavior(): void {
    this.behavior = createDefaultBehavior(this.clock);
    this.subscriptions = createStubSubscriptions();
  }

  /** Other phones activate the active test subscription. */
  addDevices(deviceCount: number): void {
    for (let index = 0; index < deviceCount; index += 1) {
      recordDeviceUse(this.subscriptions[0]!, fakeRandomSource.randomUUID());
    }
  }

  replaceDevice(): void {
    this.addDevices(DEVICE_LIMIT);
  }

  /** What a payment webhook does. Returns false for an unknown `renewalReference`. */
  extendSubscription(renewalReference: string | null): boolean {
    const subscription = this.subscriptions.find(({ id }) => id === renewalReference);
    if (subscription) {
      const startTimeMs = Math.max(this.getExpiryTimeMs(subscription) ?? 0, this.clock.now());
      this.behavior.expiresAtMs = startTimeMs + PERIOD_MS;
      this.behavior.isPendingPaymentConfirmed ||= subscription.name === 'pending';
      this.behavior.isExpiredSubscriptionRenewed ||= subscription.name === 'expired';
    }
    return subscription !== undefined;
  }

  /** An axios adapter. */
  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: RecordedRequest = {
      path: config.url ?? '',
      authorization: config.headers.Authorization?.toString() ?? null,
      body: config.data ?? null,
    };
    this.requests.push(request);
    const { responseDelayMs } = this.behavior;
    const timeoutMs = config.timeout || Infinity;
    await sleep(this.clock, Math.min(responseDelayMs, timeoutMs));
    if (responseDelayMs > timeoutMs) {
      throw new AxiosError(`No response within ${timeoutMs} ms`, AxiosError.ECONNABORTED, config);
    }
    if (!this.behavior.isReachable || !this.engine.isLinkWorking) {
      throw new AxiosError('The stub operator is unreachable', AxiosError.ERR_NETWORK, config);
    }
    const response = this.behavior.forcedResponse ?? this.routeRequest(request);
    return { ...response, statusText: '', headers: {}, config };
  }

  /** The client opens a download only to learn why a request has failed. */
  async openDownload(): Promise<DownloadFailure> {
    return { ok: false, reason: this.behavior.connectionFailure };
  }

  async closeDownload(): Promise<void> {}

  private routeRequest(request: RecordedRequest): StubResponse {
    const json: unknown = request.body && JSON.parse(request.body);
    if (!request.path.startsWith('/v1/subscription/')) {
      return this.refuseEntitlement(request) ?? this.routeEntitledRequest(request.path, json);
    }

    const body = verifyRequestSchema.parse(json);
    const subscription = this.subscriptions.find(
      (item) => item.purchaseToken === body.purchaseToken,
    );
    if (!subscription) {
      return createErrorResponse(403, 'purchaseTokenRefused');
    }
    if (request.path === '/v1/subscription/release') {
      subscription.deviceIds = subscription.deviceIds.filter((id) => id !== body.deviceId);
      return { status: 200, data: { deviceCount: subscription.deviceIds.length } };
    }
    return this.behavior.isRevoked
      ? createErrorResponse(403, 'subscriptionRevoked')
      : { status: 200, data: this.verifyDevice(subscription, body) };
  }

  private verifyDevice(subscription: StubSubscription, request: VerifyRequest): VerifyResponse {
    const { deviceId, claimSlot } = request;
    const expiryTimeMs = this.getExpiryTimeMs(subscription);
    const status = this.getStatus(subscription);
    const otherDeviceCount = subscription.deviceIds.filter((id) => id !== deviceId).length;
    const isEntitled = status === 'active' && (claimSlot || otherDeviceCount < DEVICE_LIMIT);
    const entitlementToken = isEntitled ? this.entitleDevice(subscription, deviceId) : null;
    return {
      status,
      expiresAt: expiryTimeMs === null ? null : new Date(expiryTimeMs).toISOString(),
      entitlementToken,
      isDeviceReplaced: status === 'active' && !isEntitled,
      deviceCount: subscription.deviceIds.length,
      deviceLimit: DEVICE_LIMIT,
      renewalReference: subscription.id,
    };
  }

  private entitleDevice(subscription: StubSubscription, deviceId: string): string {
    recordDeviceUse(subscription, deviceId);
    const token = `stub-entitlement-${this.entitlementsByAuthorization.size + 1}`;
    const expiresAtMs = this.clock.now() + ENTITLEMENT_LIFETIME_MS;
    this.entitlementsByAuthorization.set(`Bearer ${token}`, {
      subscription,
      deviceId,
      expiresAtMs,
    });
    return token;
  }

  /** Returns null for a request that is authorized. */
  private refuseEntitlement({ authorization }: RecordedRequest): StubResponse | null {
    const entitlement = this.entitlementsByAuthorization.get(authorization);
    if (!entitlement || entitlement.expiresAtMs <= this.clock.now()) {
      return createErrorResponse(401, 'invalidEntitlementToken');
    }
    const { subscription, deviceId } = entitlement;
    if (this.behavior.isRevoked) {
      return createErrorResponse(403, 'subscriptionRevoked');
    }
    if (this.getStatus(subscription) !== 'active') {
      return createErrorResponse(403, 'subscriptionInactive');
    }
    if (!subscription.deviceIds.includes(deviceId)) {
      return createErrorResponse(401, 'deviceReplaced');
    }
    recordDeviceUse(subscription, deviceId);
    return null;
  }

  private routeEntitledRequest(path: string, json: unknown): StubResponse {
    const { servers, unavailableServerIds } = this.behavior;
    if (path === '/v1/servers') {
      return { status: 200, data: { servers } };
    }
    const { serverId, replacedAddress } = peerRequestSchema.parse(json);
    const server = servers.find(({ id }) => id === serverId);
    if (!server) {
      return createErrorResponse(404, 'serverNotFound');
    }
    if (unavailableServerIds.includes(server.id)) {
      return createErrorResponse(503, 'gatewayUnavailable');
    }
    if (replacedAddress === this.tunnelAddress) {
      this.addressOffset += 1;
    }
    const peer: PeerResponse = {
      address: this.tunnelAddress,
      peerPublicKey: GATEWAY_PUBLIC_KEY,
      endpoint: server.endpoint,
      allowedIps: '0.0.0.0/0',
      dns: '192.0.2.53',
    };
    return { status: 200, data: peer };
  }

  private getStatus(subscription: StubSubscription): VerifyResponse['status'] {
    const expiryTimeMs = this.getExpiryTimeMs(subscription);
    if (expiryTimeMs === null) {
      return 'pending';
    }
    return expiryTimeMs > this.clock.now() ? 'active' : 'expired';
  }

  private getExpiryTimeMs({ name }: StubSubscription): number | null {
    const { expiresAtMs, isPendingPaymentConfirmed, isExpiredSubscriptionRenewed } = this.behavior;
    if (name === 'pending' && !isPendingPaymentConfirmed) {
      return null;
    }
    const yesterdayMs = (Math.floor(this.clock.now() / DAY_MS) - 1) * DAY_MS;
    return name === 'expired' && !isExpiredSubscriptionRenewed ? yesterdayMs : expiresAtMs;
  }
}

function createDefaultBehavior(clock: Clock): OperatorBehavior {
  return {
    replacesRealApi: false,
    isReachable: true,
    connectionFailure: 'unreachable',
    responseDelayMs: 250,
    forcedResponse: null,
    expiresAtMs: clock.now() + PERIOD_MS,
    isPendingPaymentConfirmed: false,
    isExpiredSubscriptionRenewed: false,
    isRevoked: false,
    servers: SAMPLE_GATEWAYS,
    unavailableServerIds: [],
  };
}

export function createErrorResponse(status: number, code: ErrorCode): StubResponse {
  return { status, data: { code, message: `The stub operator responded with code ${code}` } };
}
