import {
  type Alert,
  type AlertDetail,
  buildAlertDetail,
  findTemplateVersion,
  getCheckName,
  groupBy,
  type Site,
} from '@trivet/domain';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { listInstanceRecords } from '../records/queries';
import { selectSitesById } from '../sites/queries';
import { listInstanceTemplateVersions } from '../templates/queries';

/** An alert with the names that its push message includes. */
type NamedAlert = AlertDetail & { site: Site; checkName: string };

/** `alerts` come from a scoped query, and keep their order. */
export async function loadAlertDetails(
  database: Database,
  alerts: Alert[],
): Promise<AlertDetail[]> {
  const instanceIds = alerts.map(({ instanceId }) => instanceId);
  const instances = await database
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', matchAny(instanceIds))
    .execute();
  const instancesById = new Map(instances.map(row => [row.id, row]));
  const recordsByInstanceId = groupBy(
    await listInstanceRecords(database, instanceIds),
    ({ instanceId }) => instanceId,
  );

  return alerts.flatMap(alert => {
    const instance = instancesById.get(alert.instanceId);
    const records = recordsByInstanceId.get(alert.instanceId);
    return instance ? buildAlertDetail(alert, instance, records) : [];
  });
}

export async function loadNamedAlerts(
  database: Database,
  alerts: Alert[],
): Promise<NamedAlert[]> {
  if (alerts.length === 0) {
    return [];
  }
  const details = await loadAlertDetails(database, alerts);
  const siteIds = alerts.map(({ siteId }) => siteId);
  const sites = await selectSitesById(database, siteIds).execute();
  const versions = await listInstanceTemplateVersions(
    database,
    details.map(({ instance }) => instance),
  );

  return details.flatMap(detail => {
    const { siteId, instance, record } = detail;
    const site = sites.find(({ id }) => id === siteId);
    const template = findTemplateVersion(versions, record ?? instance);
    const checkName = getCheckName(instance, template);
    return site ? { ...detail, site, checkName } : [];
  });
}
