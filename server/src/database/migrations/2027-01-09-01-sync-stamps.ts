import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Stores the writing transaction's id, which GET /sync compares with its cursor.
    create function stamp_change_xid() returns trigger language plpgsql as $$
    begin
      new.change_xid := pg_current_xact_id();
      return new;
    end $$;

    -- Aborts a write to a row that has changed since the writer read it.
    create function require_change_xid(actual xid8, expected xid8)
    returns boolean language plpgsql as $$
    begin
      if actual is distinct from expected then
        raise exception 'change_xid is %, expected %', actual, expected
          using errcode = 'serialization_failure';
      end if;
      return true;
    end $$;
  `.execute(database);
}
