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
      change_xid xid8 not null
    );
    create index on alerts (instance_id);
    create index on alerts (site_id, change_xid);
    create index alerts_open on alerts (site_id)
      where ack_at is null and resolved_at is null;
    create trigger stamp_change_xid before insert or update on alerts
      for each row execute function stamp_change_xid();
  `.execute(database);
}
