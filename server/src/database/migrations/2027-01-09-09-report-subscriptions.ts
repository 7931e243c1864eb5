import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table report_subscriptions (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      site_ids uuid[] not null,
      email text not null,
      frequency text not null check (frequency in ('daily', 'weekly')),
      active boolean not null,
      effective_from timestamptz not null,
      unsubscribed_at timestamptz
    );
    create index on report_subscriptions (org_id);

    -- The latest scheduled email for a subscription's sites in one timezone.
    create table report_deliveries (
      subscription_id uuid not null references report_subscriptions on delete cascade,
      timezone text not null,
      enqueued_at timestamptz not null,
      primary key (subscription_id, timezone)
    );
  `.execute(database);
}
