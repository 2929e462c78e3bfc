import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // A null credited_at marks a payment that has issued a pending subscription and not yet settled.
  await sql`create table payments (
    reference text primary key,
    subscription_ref uuid not null references subscriptions on delete cascade,
    credited_at timestamptz
  )`.execute(database);
  await sql`create index on payments (subscription_ref)`.execute(database);
}
