import { startPhoneWithPurchase } from './test-phone';
import { TEST_PURCHASE_TOKENS } from '../../../dev/operator/test-purchase-tokens';

const STATUS_KEY = 'tern.subscription';

afterEach(() => jest.restoreAllMocks());

describe('while the status record cannot be read', () => {
  async function launchWithUnreadableStatus() {
    const phone = await startPhoneWithPurchase();
    const { deviceId } = phone.subscription;
    jest.spyOn(console, 'warn').mockImplementation();
    phone.storage.unreadableKeys.add(STATUS_KEY);
    await phone.launchApp();
    return { phone, deviceId };
  }

  test('it is not overwritten', async () => {
    const { phone, deviceId } = await launchWithUnreadableStatus();

    await phone.premium.restore();

    expect(phone.storage.values.get(STATUS_KEY)).toContain(deviceId);
  });

  test('no request is sent with a new device ID', async () => {
    const { phone } = await launchWithUnreadableStatus();

    await phone.premium.restore();
    await phone.premium.activate(TEST_PURCHASE_TOKENS.active);

    expect(phone.requestPaths).toEqual([]);
  });

  test('no second subscription is sold', async () => {
    const { phone } = await launchWithUnreadableStatus();

    expect(await phone.premium.purchase()).toBe('storageFailure');
  });

  test('a paid request does not report an ended subscription', async () => {
    const { phone } = await launchWithUnreadableStatus();

    await expect(phone.premium.listServers()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('a later read restores the subscription', async () => {
    const { phone, deviceId } = await launchWithUnreadableStatus();

    phone.storage.unreadableKeys.clear();
    await phone.clock.advanceBy(2_000);

    expect(phone.subscription).toMatchObject({ status: 'active', deviceId });
  });

  test('a reset rebuilds the subscription from the purchase token', async () => {
    const { phone } = await launchWithUnreadableStatus();

    await Promise.all(phone.premium.records.map((record) => record.reset()));
    await phone.clock.advanceBy(1_000);

    expect(phone.subscription.status).toBe('active');
  });
});

describe('while secure storage cannot be read', () => {
  test('the app starts with the last known status', async () => {
    const phone = await startPhoneWithPurchase();
    phone.failSecureStorage('getItem');

    await phone.launchApp();

    expect(phone.subscription.status).toBe('active');
  });

  test('no stored value is overwritten', async () => {
    const phone = await startPhoneWithPurchase();
    await phone.waitForResult(phone.premium.provisionPeer('de-fra-1'));
    const expectedValues = new Map(phone.secureStorage.values);
    phone.failSecureStorage('getItem');

    await phone.launchApp();
    const { premium } = phone;
    await Promise.allSettled([
      premium.restore(),
      premium.purchase(),
      premium.provisionPeer('de-fra-1'),
    ]);

    expect(phone.secureStorage.values).toEqual(expectedValues);
  });

  test('a paid request fails as unreachable rather than as not subscribed', async () => {
    const phone = await startPhoneWithPurchase();
    phone.failSecureStorage('getItem');
    await phone.launchApp();

    await expect(phone.premium.listServers()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

test('paid requests work once secure storage has recovered, with no restart', async () => {
  const phone = await startPhoneWithPurchase();
  const getItem = phone.failSecureStorage('getItem');
  await phone.launchApp();

  getItem.mockRestore();

  expect(await phone.waitForResult(phone.premium.listServers())).toHaveLength(5);
});

test('a corrupt status record is rebuilt from the purchase token', async () => {
  const phone = await startPhoneWithPurchase();
  jest.spyOn(console, 'warn').mockImplementation();
  await phone.storage.setItem('tern.subscription', '{"version":');

  await phone.launchApp();

  expect(phone.subscription.status).toBe('active');
});

test('the status becomes none when Android has discarded the secure values', async () => {
  const phone = await startPhoneWithPurchase();
  phone.secureStorage.values.clear();

  await phone.launchApp();

  expect(phone.subscription.status).toBe('none');
});
