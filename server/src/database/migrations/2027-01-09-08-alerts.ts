import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      id uuid primary key,
      site_id uuid not null,
      kind text not null check (kind in ('fail', 'conflict', 'missed', 'overdue')),
      ref_id uuid not null,
      instance_id uuid not null references instances,
      created_at timestamptz not null,
      ack_by uuid references users,
      ack_by_name text,
      ack_at timestamptz,
      resolved_at timestamptz,
      is_emailed boolean not null default false,
      change_xid xid8 not null
    );
    create index on alerts (instance_id);
    create index on alerts (site_id, change_xid);
    create index alerts_open on alerts (site_id, kind, created_at)
      where ack_at is null and resolved_at is null;
    create index alerts_closed on alerts (site_id, coalesce(ack_at, resolved_at), id)
      where coalesce(ack_at, resolved_at) is not null;
    create index alerts_awaiting_email on alerts (created_at)
      where kind = 'fail' and not is_emailed and ack_at is null;
    -- Setting is_emailed is not a change that devices need.
    create trigger stamp_change_xid before insert or update of ack_at, resolved_at
      on alerts for each row execute function stamp_change_xid();

    create table push_registrations (
      org_id uuid not null references organisations,
      device_token text not null,
      user_id uuid not null references users,
      registered_at timestamptz not null,
      primary key (org_id, device_token)
    );
  `.execute(database);
}
