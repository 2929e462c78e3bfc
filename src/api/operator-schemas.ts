// Request and response bodies of the operator API, shared by the app and the server.
import { z } from 'zod/v3';

/** Only the letters and digits of a typed or pasted activation code carry meaning. */
export function normalizePurchaseToken(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export const purchaseTokenSchema = z
  .string()
  .max(256)
  .transform(normalizePurchaseToken)
  .pipe(z.string().regex(/^[A-Z0-9]{8,64}$/, 'must be 8 to 64 letters and digits'));

export const wireGuardKeySchema = z
  .string()
  .regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/, 'must be 32 bytes in base64');

const deviceIdSchema = z.string().uuid().toLowerCase();

export const serverIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,62}$/, 'must be 1 to 63 lowercase letters, digits and dashes');

export const verifyRequestSchema = z.object({
  deviceId: deviceIdSchema,
  purchaseToken: purchaseTokenSchema,
  /** Whether the device may replace another one when every slot is in use. */
  claimSlot: z.boolean().default(true),
});

export const verifyResponseSchema = z.object({
  status: z.enum(['active', 'expired', 'pending']),
  expiresAt: z.string().datetime().nullable(),
  /** Null unless `status` is `active` and `isDeviceReplaced` is false. */
  entitlementToken: z.string().nullable(),
  /** True when `status` is `active`, other devices hold every slot, and `claimSlot` was false. */
  isDeviceReplaced: z.boolean(),
  deviceCount: z.number().int(),
  deviceLimit: z.number().int(),
  /** Tells the checkout page which subscription to extend. It grants no access. */
  renewalReference: z.string(),
});

export const releaseRequestSchema = verifyRequestSchema.omit({ claimSlot: true });

export const releaseResponseSchema = verifyResponseSchema.pick({ deviceCount: true });

const tunnelAddressSchema = z.string().cidr({ version: 'v4' });

export const peerRequestSchema = z.object({
  deviceId: deviceIdSchema,
  publicKey: wireGuardKeySchema,
  serverId: serverIdSchema.optional(),
  /** The `address` of an earlier response. A device that still has it gets a new one. */
  replacedAddress: tunnelAddressSchema.optional(),
});

export const peerResponseSchema = z.object({
  /** The device's IPv4 address with a /32 prefix. It is the same on every gateway. */
  address: tunnelAddressSchema,
  peerPublicKey: wireGuardKeySchema,
  endpoint: z.string().regex(/^\d{1,3}(\.\d{1,3}){3}:\d{1,5}$/, 'must be a numeric IPv4:port'),
  /** Comma-separated CIDR blocks. */
  allowedIps: z.string().min(1),
  /** Comma-separated IPv4 addresses. */
  dns: z.string().min(1),
});

export const premiumServerSchema = z.object({
  id: serverIdSchema,
  countryCode: z.string().regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code'),
  city: z.string(),
  address: z.string().ip({ version: 'v4' }),
  /** The TCP port at `address` on which the gateway accepts and closes a latency probe. */
  probePort: z.number().int().min(1).max(65_535),
});

export const serverListResponseSchema = z.object({ servers: z.array(premiumServerSchema) });

const errorCodeSchema = z.enum([
  'invalidRequest',
  'invalidEntitlementToken',
  'deviceReplaced',
  'purchaseTokenRefused',
  'subscriptionRevoked',
  'subscriptionInactive',
  'deviceMismatch',
  'routeNotFound',
  'serverNotFound',
  'publicKeyInUse',
  'bodyTooLarge',
  'unsupportedMediaType',
  'tooManyRequests',
  'internalError',
  'addressPoolExhausted',
  'databaseUnavailable',
  'gatewayUnavailable',
  'overloaded',
]);

/** A body with any other `code` comes from a proxy or a captive portal, not from the API. */
export const errorResponseSchema = z.object({ code: errorCodeSchema, message: z.string() });

export type VerifyRequest = z.input<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type ReleaseRequest = z.infer<typeof releaseRequestSchema>;
export type ReleaseResponse = z.infer<typeof releaseResponseSchema>;
export type PeerRequest = z.infer<typeof peerRequestSchema>;
export type PeerResponse = z.infer<typeof peerResponseSchema>;
export type PremiumServer = z.infer<typeof premiumServerSchema>;
export type ServerListResponse = z.infer<typeof serverListResponseSchema>;
export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
