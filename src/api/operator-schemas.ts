// Request and response bodies of the operator API, shared by the app and the server.
import { z } from 'zod/v3';

/** Case, spaces and dashes in a typed activation code carry no meaning. */
export function normalizePurchaseToken(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}\u2212\u30fc]/gu, '')
    .toUpperCase();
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
});

export const verifyResponseSchema = z.object({
  status: z.enum(['active', 'expired', 'pending']),
  expiresAt: z.string().datetime().nullable(),
  /** Null unless `status` is `active`. */
  entitlementToken: z.string().nullable(),
});

export const peerRequestSchema = z.object({
  deviceId: deviceIdSchema,
  publicKey: wireGuardKeySchema,
  serverId: serverIdSchema.optional(),
});

export const peerResponseSchema = z.object({
  /** The device's IPv4 address with a /32 prefix. It is the same on every gateway. */
  address: z.string().cidr({ version: 'v4' }),
  peerPublicKey: wireGuardKeySchema,
  endpoint: z.string().regex(/^\d{1,3}(\.\d{1,3}){3}:\d{1,5}$/, 'must be a numeric IPv4:port'),
  /** Comma-separated CIDR blocks. */
  allowedIps: z.string().min(1),
  /** Comma-separated IPv4 addresses. */
  dns: z.string().min(1),
});

const premiumServerSchema = z.object({
  id: serverIdSchema,
  countryCode: z.string().regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code'),
  city: z.string(),
});

export const serverListResponseSchema = z.object({ servers: z.array(premiumServerSchema) });

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type PeerRequest = z.infer<typeof peerRequestSchema>;
export type PeerResponse = z.infer<typeof peerResponseSchema>;
export type PremiumServer = z.infer<typeof premiumServerSchema>;
export type ServerListResponse = z.infer<typeof serverListResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
