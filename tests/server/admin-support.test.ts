import { runAdminCommand } from './support/admin-client';
import { matchError } from './support/api-client';
import { setUpOperator } from './support/operator-fixture';
import { waitUntil } from '../network/testbed/wait-until';

const operator = setUpOperator();

function runCommand(...args: string[]) {
  return runAdminCommand(operator.database, ['subscription', ...args]);
}

describe('list', () => {
  test('prints the newest subscription first, without a token or its hash', async () => {
    await runCommand('issue', '--days', '30');
    const { id } = await runCommand('issue');

    expect(await runCommand('list')).toEqual([
      { id, status: 'pending', expiresAt: null, createdAt: expect.any(String) },
      expect.objectContaining({ status: 'active' }),
    ]);
  });

  test.each([
    ['--status', 'Active'],
    ['--reference', ' pi_1\n'],
  ])('filters by %s', async (optionName, value) => {
    const { id } = await runCommand('issue', '--days', '30', '--reference', 'pi_1');
    await runCommand('issue', '--reference', 'pi_2');

    expect(await runCommand('list', optionName, value)).toMatchObject([{ id }]);
  });
});

describe('show', () => {
  test('prints the most recently used device first', async () => {
    const api = await operator.startApi();
    const { deviceId, purchaseToken } = await api.createSubscriber();
    const secondDevice = await api.registerDevice({ purchaseToken });

    expect((await runCommand('show', purchaseToken)).devices).toEqual([
      expect.objectContaining({ deviceId: secondDevice.deviceId }),
      { deviceId, createdAt: expect.any(String), lastUsedAt: expect.any(String) },
    ]);
  });

  test('prints settled and unsettled payments', async () => {
    const { id } = await runCommand('issue', '--reference', 'pi_1');
    await runCommand('extend', id, '--days', '30', '--reference', 'pi_2');

    expect((await runCommand('show', id)).payments).toEqual([
      { reference: 'pi_2', creditedAt: expect.any(String) },
      { reference: 'pi_1', creditedAt: null },
    ]);
  });
});

describe('replace-token', () => {
  test('gives the same subscription and expiry a new token', async () => {
    const api = await operator.startApi();
    const { id, expiresAt } = await runCommand('issue', '--days', '30');

    const { purchaseToken } = await runCommand('replace-token', id);

    const { body } = await api.verifyPurchase({ purchaseToken });
    expect(body).toMatchObject({ status: 'active', expiresAt, renewalReference: id });
  });

  test.each([
    ['verifyPurchase', matchError(403, 'purchaseTokenRefused')],
    ['listServers', matchError(401, 'deviceReplaced')],
  ] as const)("refuses a previous device's %s request", async (requestName, expectedResponse) => {
    const api = await operator.startApi();
    const device = await api.createSubscriber();

    await runCommand('replace-token', device.purchaseToken);

    expect(await api[requestName](device)).toEqual(expectedResponse);
  });

  test('removes the peers from the gateways', async () => {
    const { wireGuard } = await operator.startGateway();
    const api = await operator.startApi();
    const device = await api.createSubscriber();
    await api.requestAddress(device);

    await runCommand('replace-token', device.purchaseToken);

    await waitUntil('the interface has no peer', () => wireGuard.peers.size === 0);
  });

  test('refuses a revoked subscription', async () => {
    const { id } = await runCommand('issue', '--days', '30');
    await runCommand('revoke', id);

    await expect(runCommand('replace-token', id)).rejects.toThrow('is revoked');
  });
});
