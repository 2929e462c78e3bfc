/** Purchase tokens that only the development operator knows. `refused` is never seeded. */
export const TEST_PURCHASE_TOKENS = {
  active: 'TERN-TEST-ACTIVE',
  expired: 'TERN-TEST-EXPIRED',
  pending: 'TERN-TEST-PENDING',
  refused: 'TERN-TEST-REFUSED',
} as const;
