import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% refused: table % is append-only', tg_op, tg_table_name
        using errcode = 'restrict_violation';
    end $$;

    -- Still writable: note, probe, dish_or_supplier, photo_uri, flags and the void columns.
    create trigger refuse_change
      before delete or truncate or update of id, instance_id, site_id,
        template_id, template_version, user_id, user_name, team_member_id,
        team_member_name, uploaded_by, uploaded_by_name, device_id, device_time,
        server_time, item_results, value_c, cooling_readings, skip_reason, outcome
      on records execute function refuse_change();

    create trigger refuse_change before update or delete or truncate
      on corrective_actions execute function refuse_change();
    create trigger refuse_change before update or delete or truncate
      on photos execute function refuse_change();
    create trigger refuse_change before update or delete or truncate
      on template_versions execute function refuse_change();
    create trigger refuse_change before update or delete or truncate
      on audit_entries execute function refuse_change();
  `.execute(database);
}
