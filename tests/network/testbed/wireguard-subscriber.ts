import { randomUUID } from 'node:crypto';

import { peerResponseSchema, verifyResponseSchema } from '@/api/operator-schemas';

import { OPERATOR_API_HOST_NAME, OPERATOR_API_IP } from './addresses';
import { CURL_COMMAND } from './client';
import type { Host } from './host';
import type { Testbed } from './testbed';
import { waitUntil } from './wait-until';
import { startWireGuardDevice, WIREGUARD_DEVICE } from './wireguard-device';
import { ROOT_CERTIFICATE_PATH } from '../app/phone-paths';

async function postToApi(host: Host, path: string, body: object, curlOptions: string[] = []) {
  const output = await host.runCommand([
    ...CURL_COMMAND,
    ...curlOptions,
    ...['--resolve', `${OPERATOR_API_HOST_NAME}:443:${OPERATOR_API_IP}`],
    ...['--json', JSON.stringify(body)],
    `https://${OPERATOR_API_HOST_NAME}${path}`,
  ]);
  return JSON.parse(output);
}

/** A verified device beside the app's, made of curl and wireguard-go. */
export async function addWireGuardSubscriber(testbed: Testbed, purchaseToken: string) {
  const { host } = await testbed.addServerHost();
  await host.writeFile(ROOT_CERTIFICATE_PATH, testbed.authority.rootCertificate);
  const publicKey = await startWireGuardDevice(host);
  const deviceId = randomUUID();
  const { entitlementToken } = verifyResponseSchema.parse(
    await postToApi(host, '/v1/subscription/verify', { deviceId, purchaseToken }),
  );

  /** Requests a peer, waits for the first handshake, and returns the device's tunnel address. */
  async function connect(): Promise<string> {
    const authorization = ['--oauth2-bearer', entitlementToken!];
    const { address, peerPublicKey, endpoint } = peerResponseSchema.parse(
      await postToApi(host, '/v1/wireguard/peer', { deviceId, publicKey }, authorization),
    );
    const tunnelIp = address.replace('/32', '');
    await host.runScript(`
      wg set ${WIREGUARD_DEVICE} peer ${peerPublicKey} endpoint ${endpoint} \
        allowed-ips 0.0.0.0/0 persistent-keepalive 25
      ip address add ${tunnelIp}/12 dev ${WIREGUARD_DEVICE}
    `);
    await waitUntil('the first handshake is complete', async () => {
      const handshakes = await host.runScript(`wg show ${WIREGUARD_DEVICE} latest-handshakes`);
      return !handshakes.endsWith('\t0');
    });
    return tunnelIp;
  }

  return { connect };
}
