import { createHash, randomInt } from 'node:crypto';

import { normalizePurchaseToken } from '@/api/operator-schemas';

// Omits 0, O, 1, I, L and U, which are easy to misread. 20 characters carry 98 bits.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function generatePurchaseToken(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** A random 98-bit token needs neither a salt nor a slow hash. */
export function hashPurchaseToken(purchaseToken: string): Buffer {
  return createHash('sha256').update(normalizePurchaseToken(purchaseToken)).digest();
}
