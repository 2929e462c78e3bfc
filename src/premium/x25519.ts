import { pow } from '@noble/curves/abstract/modular.js';
import { montgomery } from '@noble/curves/abstract/montgomery.js';

const FIELD_PRIME = 2n ** 255n - 19n;

/** RFC 7748, section 5. */
function clampScalar(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const scalar = Uint8Array.from(bytes);
  scalar[0] = bytes[0]! & 248;
  scalar[31] = (bytes[31]! & 127) | 64;
  return scalar;
}

/**
 * Configured as the documentation of `montgomery` shows. The library's own `x25519` shares a module
 * with Ed25519, FROST and OPRF, which would triple its share of the bytecode.
 */
export const x25519 = montgomery({
  P: FIELD_PRIME,
  type: 'x25519',
  adjustScalarBytes: clampScalar,
  powPminus2: (value) => pow(value, FIELD_PRIME - 2n, FIELD_PRIME),
});
