import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table records (
      id uuid primary key,
      instance_id uuid not null references instances,
      site_id uuid not null,
      template_id uuid,
      template_version integer,
      user_id uuid not null references users,
      user_name text not null,
      team_member_id uuid references team_members,
      team_member_name text,
      uploaded_by uuid not null references users,
      uploaded_by_name text not null,
      device_id text not null,
      device_time timestamptz not null,
      server_time timestamptz not null,
      item_results jsonb not null,
      value_c numeric(4, 1),
      cooling_readings jsonb not null,
      skip_reason text,
      probe text,
      dish_or_supplier text,
      note text,
      photo_uri text,
      outcome text not null check (outcome in ('pass', 'fail', 'skipped')),
      flags text[] not null,
      voided_at timestamptz,
      voided_by uuid references users,
      void_reason text,
      change_xid xid8 not null
    );
    create index on records (instance_id);
    create index on records (site_id, change_xid);
    create trigger stamp_change_xid before insert or update on records
      for each row execute function stamp_change_xid();

    create table corrective_actions (
      id uuid primary key default gen_random_uuid(),
      record_id uuid not null references records,
      action text not null,
      responsible text not null,
      recheck_value_c numeric(4, 1),
      recheck_due_at timestamptz,
      created_at timestamptz not null
    );
    create index on corrective_actions (record_id);

    -- A corrective action syncs inside its record, so adding one changes the record.
    create function stamp_parent_record() returns trigger language plpgsql as $$
    begin
      update records set change_xid = pg_current_xact_id()
        where id = new.record_id and change_xid <> pg_current_xact_id();
      return null;
    end $$;
    create trigger stamp_parent_record after insert on corrective_actions
      for each row execute function stamp_parent_record();

    create table photos (
      record_id uuid primary key references records,
      content_type text not null,
      content bytea not null
    );
    -- JPEG and PNG are already compressed.
    alter table photos alter content set storage external;
  `.execute(database);
}
