import { wireGuardKeySchema } from '@/api/operator-schemas';
import type { KeyValueStorage } from '@/storage/persistent-store';

import type { RandomSource } from './random-source';
import { x25519 } from './x25519';

export const PRIVATE_KEY_STORAGE_KEY = 'tern.wireGuardPrivateKey';
const KEY_LENGTH_BYTES = 32;

/** X25519 keys in base64. */
export interface KeyPair {
  privateKey: string;
  publicKey: string;
}

interface Dependencies {
  secureStorage: KeyValueStorage;
  random: RandomSource;
}

/**
 * The device's key pair, created on first use. The operator accepts a new public key at any time,
 * so while secure storage fails, an in-memory key pair is sufficient.
 */
export class WireGuardKeys {
  private keyPair: Promise<KeyPair> | null = null;
  private nextKeyPair: KeyPair | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  getKeyPair(): Promise<KeyPair> {
    this.keyPair ??= this.loadKeyPair();
    return this.keyPair;
  }

  /** Stays the same until it is adopted, so requests that overtake each other carry one key. */
  getNextKeyPair(): KeyPair {
    this.nextKeyPair ??= this.generateKeyPair();
    return this.nextKeyPair;
  }

  /** Call once the operator has accepted `keyPair`. */
  async adoptKeyPair(keyPair: KeyPair): Promise<void> {
    if (keyPair !== this.nextKeyPair) {
      return;
    }
    this.keyPair = Promise.resolve(keyPair);
    this.nextKeyPair = null;
    try {
      await this.dependencies.secureStorage.setItem(PRIVATE_KEY_STORAGE_KEY, keyPair.privateKey);
    } catch {
      // The error is not logged, because it could quote the value.
      console.warn(`Failed to write ${PRIVATE_KEY_STORAGE_KEY}; using a temporary key pair`);
    }
  }

  private async loadKeyPair(): Promise<KeyPair> {
    try {
      const storedValue = await this.dependencies.secureStorage.getItem(PRIVATE_KEY_STORAGE_KEY);
      const privateKey = wireGuardKeySchema.safeParse(storedValue);
      return privateKey.success ? deriveKeyPair(decodeKey(privateKey.data)) : this.getNextKeyPair();
    } catch {
      console.warn(`Failed to read ${PRIVATE_KEY_STORAGE_KEY}; using a temporary key pair`);
      this.keyPair = null;
      return this.getNextKeyPair();
    }
  }

  private generateKeyPair(): KeyPair {
    return deriveKeyPair(
      this.dependencies.random.getRandomValues(new Uint8Array(KEY_LENGTH_BYTES)),
    );
  }
}

function deriveKeyPair(privateKey: Uint8Array): KeyPair {
  return {
    privateKey: encodeKey(privateKey),
    publicKey: encodeKey(x25519.getPublicKey(privateKey)),
  };
}

function encodeKey(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function decodeKey(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
