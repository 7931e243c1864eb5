import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sites (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      name text not null,
      timezone text not null,
      external_id text,
      meal_services jsonb not null,
      active boolean not null,
      change_xid xid8 not null,
      constraint sites_external_id unique (org_id, external_id)
    );
    create trigger stamp_change_xid before insert or update on sites
      for each row execute function stamp_change_xid();

    create table site_closures (
      id uuid primary key default gen_random_uuid(),
      site_id uuid not null references sites,
      name text not null,
      start_date date not null,
      end_date date not null check (end_date >= start_date),
      created_at timestamptz not null,
      created_by uuid not null references users,
      deleted_at timestamptz,
      change_xid xid8 not null
    );
    create index on site_closures (site_id, change_xid);
    create trigger stamp_change_xid before insert or update on site_closures
      for each row execute function stamp_change_xid();

    create table team_members (
      id uuid primary key default gen_random_uuid(),
      site_id uuid not null references sites,
      display_name text not null,
      active boolean not null,
      change_xid xid8 not null
    );
    create index on team_members (site_id, change_xid);
    create trigger stamp_change_xid before insert or update on team_members
      for each row execute function stamp_change_xid();

    create table device_contacts (
      site_id uuid not null references sites,
      device_id text not null,
      last_contact_at timestamptz not null,
      primary key (site_id, device_id)
    );
  `.execute(database);
}
