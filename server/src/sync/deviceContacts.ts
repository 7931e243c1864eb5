import { addMinutes, removeDuplicates, type User } from '@trivet/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { selectInScope } from '../database/scope';

/** Devices sync every minute; storing their contact less often keeps most syncs read-only. */
const CONTACT_INTERVAL_MINS = 5;

/** Filters before the insert, because ON CONFLICT locks even a row that it leaves unchanged. */
export function buildSaveContactsQuery(
  deviceId: string,
  siteIds: string[],
  now: string,
) {
  return sql`
    insert into device_contacts (site_id, device_id, last_contact_at)
    select site.id, ${deviceId}, ${now}
    from unnest(${removeDuplicates(siteIds).sort()}::uuid[]) as site (id)
    where not exists (
      select from device_contacts
      where site_id = site.id and device_id = ${deviceId}
        and last_contact_at > ${addMinutes(now, -CONTACT_INTERVAL_MINS)}
    )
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
  if (site && (user.role === 'staff' || site.lastContactAt !== null)) {
    await buildSaveContactsQuery(deviceId, [siteId], now).execute(database);
  }
}
