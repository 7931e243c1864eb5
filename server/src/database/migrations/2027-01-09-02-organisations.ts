import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table organisations (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      created_at timestamptz not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      email text not null,
      display_name text not null,
      role text not null check (role in ('staff', 'manager', 'admin')),
      site_ids uuid[] not null,
      active boolean not null,
      accepted_at timestamptz,
      constraint users_org_email unique (org_id, email)
    );
    create index on users (email);
    -- Neither an unaccepted invitation nor a deactivated user reserves an address.
    create unique index users_reserved_email on users (email)
      where active and accepted_at is not null;
  `.execute(database);
}
