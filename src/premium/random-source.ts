/** The part of Web Crypto that expo-crypto also has. Hermes has no `crypto` global. */
export interface RandomSource {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
  randomUUID(): string;
}
