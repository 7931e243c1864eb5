import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table audit_entries (
      id uuid not null default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      org_id uuid not null,
      entity text not null,
      entity_id uuid not null,
      user_id uuid not null,
      user_name text not null,
      action text not null,
      before jsonb,
      after jsonb,
      at timestamptz not null,
      primary key (entity_id, sequence_number)
    );
    -- Reports read these entries, which few records have.
    create index audit_entries_changes on audit_entries (entity_id)
      where action in ('edit', 'void');
  `.execute(database);
}
