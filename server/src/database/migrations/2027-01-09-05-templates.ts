import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table templates (
      id uuid primary key default gen_random_uuid(),
      org_id uuid not null references organisations,
      draft jsonb not null,
      version integer not null,
      status text not null check (status in ('draft', 'published', 'retired')),
      has_unpublished_changes boolean not null,
      revision integer not null,
      updated_at timestamptz not null,
      change_xid xid8 not null
    );
    create index on templates (org_id, change_xid);
    create trigger stamp_change_xid before insert or update on templates
      for each row execute function stamp_change_xid();

    create table template_versions (
      template_id uuid not null references templates,
      version integer not null,
      content jsonb not null,
      published_at timestamptz not null,
      published_by_name text not null,
      change_xid xid8 not null,
      primary key (template_id, version)
    );
    create trigger stamp_change_xid before insert on template_versions
      for each row execute function stamp_change_xid();
  `.execute(database);
}
