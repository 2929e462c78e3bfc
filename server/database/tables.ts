import type { Generated, Kysely } from 'kysely';

export const SUBSCRIPTION_STATUSES = ['pending', 'active', 'expired', 'revoked'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface Tables {
  subscriptions: {
    id: Generated<string>;
    purchase_token_hash: Buffer;
    expires_at: Date | null;
    revoked_at: Date | null;
    created_at: Generated<Date>;
  };
  devices: {
    subscription_ref: string;
    device_id: string;
    public_key: string | null;
    tunnel_address: string | null;
    last_used_at: Generated<Date>;
    created_at: Generated<Date>;
  };
  payments: {
    reference: string;
    subscription_ref: string;
    credited_at: Date | null;
  };
  released_addresses: {
    tunnel_address: string;
    released_at: Generated<Date>;
  };
  servers: {
    id: string;
    country_code: string;
    city: string;
    endpoint: string;
    public_key: string;
    online_until: Date | null;
  };
  subscription_states: {
    id: string;
    purchase_token_hash: Buffer;
    expires_at: Date | null;
    status: SubscriptionStatus;
  };
  device_states: Tables['devices'] & {
    expires_at: Date;
    status: SubscriptionStatus;
  };
}

export type Database = Kysely<Tables>;
