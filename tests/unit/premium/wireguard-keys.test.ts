import { inspect } from 'node:util';

import type { RandomSource } from '@/premium/random-source';
import { PRIVATE_KEY_STORAGE_KEY, WireGuardKeys } from '@/premium/wireguard-keys';

import { MemoryStorage } from '../../../dev/fakes/memory-storage';
import { fakeRandomSource } from '../../../dev/premium/fake-random-source';

afterEach(() => jest.restoreAllMocks());

function createKeys(secureStorage = new MemoryStorage(), random: RandomSource = fakeRandomSource) {
  return new WireGuardKeys({ secureStorage, random });
}

async function adoptCurrentKeyPair(keys: WireGuardKeys) {
  const keyPair = await keys.getKeyPair();
  await keys.adoptKeyPair(keyPair);
  return keyPair;
}

test('derives the key pair of RFC 7748 section 6.1 from the injected random bytes', async () => {
  const privateKey = Buffer.from(
    '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    'hex',
  );
  const publicKey = Buffer.from(
    '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    'hex',
  );
  const random = { ...fakeRandomSource, getRandomValues: () => Uint8Array.from(privateKey) };

  expect(await createKeys(new MemoryStorage(), random).getKeyPair()).toEqual({
    privateKey: privateKey.toString('base64'),
    publicKey: publicKey.toString('base64'),
  });
});

test('keeps the key pair across a restart', async () => {
  const secureStorage = new MemoryStorage();
  const expectedKeyPair = await adoptCurrentKeyPair(createKeys(secureStorage));

  expect(await createKeys(secureStorage).getKeyPair()).toEqual(expectedKeyPair);
});

test('keeps the key pair until the next one is adopted', async () => {
  const keys = createKeys();
  const expectedKeyPair = await adoptCurrentKeyPair(keys);

  expect(keys.getNextKeyPair()).not.toEqual(expectedKeyPair);
  expect(await keys.getKeyPair()).toEqual(expectedKeyPair);
});

test('gives concurrent callers one key pair', async () => {
  const keys = createKeys();

  const [firstKeyPair, secondKeyPair] = await Promise.all([keys.getKeyPair(), keys.getKeyPair()]);

  expect(firstKeyPair).toEqual(secondKeyPair);
});

test('replaces a stored value that is not a key', async () => {
  const secureStorage = new MemoryStorage();
  await secureStorage.setItem(PRIVATE_KEY_STORAGE_KEY, 'corrupt');

  const { privateKey } = await adoptCurrentKeyPair(createKeys(secureStorage));

  expect(await secureStorage.getItem(PRIVATE_KEY_STORAGE_KEY)).toBe(privateKey);
});

test('keeps the private key out of the log when a write error quotes it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const secureStorage = new MemoryStorage();
  jest
    .spyOn(secureStorage, 'setItem')
    .mockImplementation((_key, value) => Promise.reject(new Error(`Cannot encrypt ${value}`)));

  const { privateKey } = await adoptCurrentKeyPair(createKeys(secureStorage));

  expect(warn).toHaveBeenCalled();
  expect(inspect(warn.mock.calls)).not.toContain(privateKey);
});
