import { type Kysely, sql } from 'kysely';

const statements = [
  // A null expires_at marks a subscription that has been issued and not yet paid.
  sql`create table subscriptions (
    id uuid primary key default gen_random_uuid(),
    purchase_token_hash bytea not null unique,
    expires_at timestamptz,
    revoked_at timestamptz,
    created_at timestamptz not null default now()
  )`,

  // device_id is unique only within a subscription, so a caller who sends another subscriber's
  // device ID gets a row of their own.
  sql`create table devices (
    subscription_ref uuid not null references subscriptions,
    device_id uuid not null,
    public_key text constraint devices_public_key_unique unique,
    tunnel_address inet unique,
    last_used_at timestamptz not null default now(),
    created_at timestamptz not null default now(),
    primary key (subscription_ref, device_id),
    check ((public_key is null) = (tunnel_address is null))
  )`,

  // Offset 0 is the network address, and offset 1 belongs to the gateway.
  sql`create sequence tunnel_address_offsets start 2`,

  sql`create table released_addresses (
    tunnel_address inet primary key,
    released_at timestamptz not null default now()
  )`,
  sql`create index on released_addresses (released_at)`,

  sql`create table servers (
    id text primary key,
    country_code text not null,
    city text not null,
    endpoint text not null,
    public_key text not null,
    online_until timestamptz
  )`,

  sql`create view subscription_states as
    select id, purchase_token_hash, expires_at,
      case
        when revoked_at is not null then 'revoked'
        when expires_at is null then 'pending'
        when expires_at > now() then 'active'
        else 'expired'
      end as status
    from subscriptions`,

  sql`create view device_states as
    select devices.*, subscription_states.expires_at, subscription_states.status
    from devices join subscription_states on subscription_states.id = devices.subscription_ref`,

  sql`create function notify_device_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('tern_peer_changed', public_key)
      from unnest(array[old.public_key, new.public_key]) as public_key
      where public_key is not null;
      return null;
    end $$`,
  sql`create trigger device_changed after update of public_key or delete on devices
    for each row execute function notify_device_change()`,

  sql`create function notify_subscription_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('tern_peer_changed', public_key)
      from devices
      where subscription_ref = new.id and public_key is not null;
      return null;
    end $$`,
  sql`create trigger subscription_changed after update on subscriptions
    for each row execute function notify_subscription_change()`,
];

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statement of statements) {
    await statement.execute(database);
  }
}
