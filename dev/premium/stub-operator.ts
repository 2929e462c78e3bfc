import {
  normalizePurchaseToken,
  peerRequestSchema,
  verifyRequestSchema,
  type ErrorCode,
  type ErrorResponse,
  type PeerResponse,
  type ServerListResponse,
  type VerifyResponse,
} from '@/api/operator-schemas';
import type { Clock } from '@/time/clock';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { SAMPLE_GATEWAYS, type SampleGateway } from './sample-gateways';
import type { FakeVpnEngine } from '../fakes/fake-vpn-engine';
import { sleep } from '@/time/sleep';
import { TEST_PURCHASE_TOKENS } from '../operator/test-purchase-tokens';

const DAY_MS = 24 * 60 * 60_000;
const ENTITLEMENT_LIFETIME_MS = 15 * 60_000;
const RESPONSE_DELAY_MS = 250;
const GATEWAY_PUBLIC_KEY = btoa('tern-sample-gateway-public-key-1');
const SUBSCRIPTION_DETAILS = {
  isDeviceReplaced: false,
  deviceCount: 1,
  deviceLimit: 5,
  renewalReference: '0b0f6c1e-7c0a-4f55-9a55-0d6f3f6f2a11',
};

export interface RecordedRequest {
  path: string;
  authorization: string | null;
  body: string | null;
}

interface OperatorBehavior {
  isReachable: boolean;
  /** The end of the active test subscription, and of the pending one once it is paid. */
  expiresAtMs: number;
  isPendingPaymentConfirmed: boolean;
  isRevoked: boolean;
  servers: SampleGateway[];
  /** Gateways that are still listed but accept no peer. */
  unavailableServerIds: string[];
}

interface StubResponse {
  status: number;
  data: VerifyResponse | ServerListResponse | PeerResponse | ErrorResponse;
}

/** Responds to the production client as the operator API does, for the test purchase tokens. */
export class StubOperator {
  behavior: OperatorBehavior;
  readonly requests: RecordedRequest[] = [];
  private readonly expiryTimesByAuthorization = new Map<string | null, number>();

  constructor(
    private readonly clock: Clock,
    private readonly engine: FakeVpnEngine,
  ) {
    this.behavior = createDefaultBehavior(clock);
  }

  resetBehavior(): void {
    this.behavior = createDefaultBehavior(this.clock);
  }

  /** An axios adapter. */
  async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: RecordedRequest = {
      path: config.url ?? '',
      authorization: config.headers.Authorization?.toString() ?? null,
      body: config.data ?? null,
    };
    this.requests.push(request);
    await sleep(this.clock, RESPONSE_DELAY_MS);
    if (!this.behavior.isReachable || this.engine.network.status !== 'online') {
      throw new AxiosError('The stub operator is unreachable', AxiosError.ERR_NETWORK, config);
    }
    return { ...this.routeRequest(request), statusText: '', headers: {}, config };
  }

  private routeRequest({ path, authorization, body }: RecordedRequest): StubResponse {
    const json: unknown = body && JSON.parse(body);
    if (path === '/v1/subscription/verify') {
      return this.verifyToken(verifyRequestSchema.parse(json).purchaseToken);
    }
    if ((this.expiryTimesByAuthorization.get(authorization) ?? 0) <= this.clock.now()) {
      return createErrorResponse(401, 'invalidEntitlementToken');
    }
    if (this.behavior.isRevoked || this.behavior.expiresAtMs <= this.clock.now()) {
      return createErrorResponse(403, 'subscriptionInactive');
    }
    return path === '/v1/servers'
      ? { status: 200, data: { servers: this.behavior.servers } }
      : this.provisionPeer(peerRequestSchema.parse(json).serverId);
  }

  private verifyToken(purchaseToken: string): StubResponse {
    const { expiresAtMs, isPendingPaymentConfirmed, isRevoked } = this.behavior;
    const expiryTimesByToken = new Map([
      [normalizePurchaseToken(TEST_PURCHASE_TOKENS.active), expiresAtMs],
      [normalizePurchaseToken(TEST_PURCHASE_TOKENS.expired), this.clock.now() - DAY_MS],
      [
        normalizePurchaseToken(TEST_PURCHASE_TOKENS.pending),
        isPendingPaymentConfirmed ? expiresAtMs : null,
      ],
    ]);
    const expiryTimeMs = expiryTimesByToken.get(purchaseToken);
    return isRevoked || expiryTimeMs === undefined
      ? createErrorResponse(403, 'purchaseTokenRefused')
      : { status: 200, data: this.describeSubscription(expiryTimeMs) };
  }

  private describeSubscription(expiryTimeMs: number | null): VerifyResponse {
    if (expiryTimeMs === null) {
      return {
        ...SUBSCRIPTION_DETAILS,
        status: 'pending',
        expiresAt: null,
        entitlementToken: null,
      };
    }
    const expiresAt = new Date(expiryTimeMs).toISOString();
    if (expiryTimeMs <= this.clock.now()) {
      return { ...SUBSCRIPTION_DETAILS, status: 'expired', expiresAt, entitlementToken: null };
    }
    const entitlementToken = `stub-entitlement-${this.expiryTimesByAuthorization.size + 1}`;
    this.expiryTimesByAuthorization.set(
      `Bearer ${entitlementToken}`,
      this.clock.now() + ENTITLEMENT_LIFETIME_MS,
    );
    return { ...SUBSCRIPTION_DETAILS, status: 'active', expiresAt, entitlementToken };
  }

  private provisionPeer(serverId: string | undefined): StubResponse {
    const server = this.behavior.servers.find(({ id }) => id === serverId);
    if (!server) {
      return createErrorResponse(404, 'serverNotFound');
    }
    if (this.behavior.unavailableServerIds.includes(server.id)) {
      return createErrorResponse(503, 'gatewayUnavailable');
    }
    const peer: PeerResponse = {
      address: '100.80.0.2/32',
      peerPublicKey: GATEWAY_PUBLIC_KEY,
      endpoint: server.endpoint,
      allowedIps: '0.0.0.0/0',
      dns: '192.0.2.53',
    };
    return { status: 200, data: peer };
  }
}

function createDefaultBehavior(clock: Clock): OperatorBehavior {
  return {
    isReachable: true,
    expiresAtMs: clock.now() + 30 * DAY_MS,
    isPendingPaymentConfirmed: false,
    isRevoked: false,
    servers: SAMPLE_GATEWAYS,
    unavailableServerIds: [],
  };
}

function createErrorResponse(status: number, code: ErrorCode): StubResponse {
  return { status, data: { code, message: `The stub operator responded with code ${code}` } };
}
