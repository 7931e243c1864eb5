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
      created_at timestamptz not null
    );
    create index on report_subscriptions (org_id);
  `.execute(database);
}
