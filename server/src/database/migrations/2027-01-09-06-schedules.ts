import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table schedules (
      id uuid primary key default gen_random_uuid(),
      site_id uuid not null references sites,
      template_id uuid not null references templates,
      unit_label text,
      frequency text not null
        check (frequency in ('daily', 'weekdays', 'weekly', 'per_service')),
      times text[] not null,
      weekdays integer[] not null,
      interval_weeks integer not null,
      start_date date not null,
      grace_mins integer not null,
      runs_when_closed boolean not null,
      active boolean not null,
      effective_from timestamptz not null,
      generated_through date,
      change_xid xid8 not null
    );
    create index on schedules (site_id, change_xid);
    create index on schedules (template_id);
    -- Advancing generated_through is not a change that devices need.
    create trigger stamp_change_xid
      before insert or update of site_id, template_id, unit_label, frequency,
        times, weekdays, interval_weeks, start_date, grace_mins,
        runs_when_closed, active, effective_from
      on schedules for each row execute function stamp_change_xid();

    create table instances (
      id uuid primary key,
      site_id uuid not null references sites,
      template_id uuid,
      template_version integer,
      schedule_id uuid references schedules,
      recheck_of_record_id uuid,
      adhoc_reason text,
      name text,
      unit_label text,
      location text,
      local_date date not null,
      local_time text not null,
      due_at timestamptz not null,
      grace_mins integer not null,
      missed_after timestamptz not null,
      started_at timestamptz,
      cancelled_at timestamptz,
      cancel_reason text,
      completed_record_id uuid,
      outcome text,
      is_late boolean not null,
      missed_alert_xid xid8,
      change_xid xid8 not null,
      foreign key (template_id, template_version) references template_versions
    );
    create index on instances (site_id, local_date);
    create index on instances (site_id, change_xid);
    create index instances_unrecorded on instances (schedule_id, local_date)
      where outcome is null;
    -- Omits years of missed checks: those last written by the job that raised their alert.
    create index instances_awaiting_alert on instances (due_at)
      where outcome is null and cancelled_at is null
        and missed_alert_xid is distinct from change_xid;
    create trigger stamp_change_xid before insert or update on instances
      for each row execute function stamp_change_xid();
  `.execute(database);
}
