import { x25519 as referenceX25519 } from '@noble/curves/ed25519.js';
import { assert, property, uint8Array } from 'fast-check';

import { x25519 } from '@/premium/x25519';

test("derives the same public key as the library's own x25519", () => {
  assert(
    property(uint8Array({ minLength: 32, maxLength: 32 }), (privateKey) => {
      expect(x25519.getPublicKey(privateKey)).toEqual(referenceX25519.getPublicKey(privateKey));
    }),
    { seed: 1, numRuns: 30, examples: [[new Uint8Array(32)], [new Uint8Array(32).fill(255)]] },
  );
});
