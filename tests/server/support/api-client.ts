import { randomBytes, randomUUID } from 'node:crypto';

import type { FastifyInstance, InjectOptions } from 'fastify';

import type { ReleaseRequest, VerifyRequest } from '@/api/operator-schemas';

export interface TestDevice {
  deviceId: string;
  publicKey: string;
  purchaseToken: string;
  entitlementToken: string;
  replacedAddress?: string;
}

export function generatePublicKey() {
  return randomBytes(32).toString('base64');
}

/** Matches a response with the shared error body. */
export function matchError(statusCode: number, code: string, messagePart = '') {
  return expect.objectContaining({
    statusCode,
    body: { code, message: expect.stringContaining(messagePart) },
  });
}

export function createApiClient(api: FastifyInstance) {
  async function sendRequest(options: InjectOptions) {
    const response = await api.inject(options);
    return { statusCode: response.statusCode, headers: response.headers, body: response.json() };
  }

  function verifyPurchase(
    { deviceId = randomUUID(), purchaseToken, claimSlot }: Partial<VerifyRequest>,
    options: InjectOptions = {},
  ) {
    return sendRequest({
      method: 'POST',
      url: '/v1/subscription/verify',
      payload: { deviceId, purchaseToken, claimSlot },
      ...options,
    });
  }

  async function registerDevice(
    values: Partial<TestDevice> & Pick<TestDevice, 'purchaseToken'>,
  ): Promise<TestDevice> {
    const device = { deviceId: randomUUID(), publicKey: generatePublicKey(), ...values };
    const { body } = await verifyPurchase(device);
    expect(body).toMatchObject({ status: 'active' });
    return { ...device, entitlementToken: body.entitlementToken };
  }

  function releaseSlot({ deviceId, purchaseToken }: ReleaseRequest) {
    return sendRequest({
      method: 'POST',
      url: '/v1/subscription/release',
      payload: { deviceId, purchaseToken },
    });
  }

  function requestPeer(device: TestDevice, serverId?: string) {
    const { deviceId, publicKey, replacedAddress, entitlementToken } = device;
    return sendRequest({
      method: 'POST',
      url: '/v1/wireguard/peer',
      headers: { authorization: `Bearer ${entitlementToken}` },
      payload: { deviceId, publicKey, serverId, replacedAddress },
    });
  }

  async function requestAddress(device: TestDevice, serverId?: string): Promise<string> {
    const { body } = await requestPeer(device, serverId);
    expect(body).toHaveProperty('address');
    return body.address;
  }

  function listServers({ entitlementToken }: Pick<TestDevice, 'entitlementToken'>) {
    return sendRequest({
      url: '/v1/servers',
      headers: { authorization: `Bearer ${entitlementToken}` },
    });
  }

  return {
    sendRequest,
    verifyPurchase,
    registerDevice,
    releaseSlot,
    requestPeer,
    requestAddress,
    listServers,
  };
}
