import { addMinutes, isAfter, type User } from '@trivet/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Placeholder } from '../database/defineStatement';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';

/** Devices sync every minute; storing their contact less often keeps most syncs read-only. */
const CONTACT_INTERVAL_MINS = 5;

/** Filters before the insert, because ON CONFLICT locks even a row that it leaves unchanged. */
export function buildSaveContactsQuery(
  deviceId: string | Placeholder,
  siteIds: string[] | Placeholder,
  now: string | Placeholder,
) {
  return sql`
    insert into device_contacts (site_id, device_id, last_contact_at)
    select id, ${deviceId}, ${now} from sites
    where id = ${matchAny(siteIds)} and not exists (
      select from device_contacts
      where site_id = sites.id and device_id = ${deviceId}
        and last_contact_at + make_interval(mins => ${sql.lit(CONTACT_INTERVAL_MINS)}) > ${now}
    )
    order by id
    on conflict (site_id, device_id)
      do update set last_contact_at = excluded.last_contact_at
  `;
}

/**
 * Counts a sync only from a kitchen device: one that staff use or that has
 * uploaded for the site. A manager's phone would otherwise hide a silent tablet.
 */
export async function saveSyncContact(
  database: Database,
  user: User,
  { deviceId, siteId }: { deviceId: string; siteId: string },
  now: string,
): Promise<void> {
  const site = await selectInScope(database, user, 'sites')
    .leftJoin('deviceContacts', join =>
      join.onRef('siteId', '=', 'sites.id').on('deviceId', '=', deviceId),
    )
    .select('lastContactAt')
    .where('sites.id', '=', siteId)
    .executeTakeFirst();
  const shouldSave = site?.lastContactAt
    ? !isAfter(addMinutes(site.lastContactAt, CONTACT_INTERVAL_MINS), now)
    : user.role === 'staff';
  if (site && shouldSave) {
    await buildSaveContactsQuery(deviceId, [siteId], now).execute(database);
  }
}
