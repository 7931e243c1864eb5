import {
  ALERT_KINDS,
  type AlertDetail,
  compareInstants,
  getAlertClosedAt,
  groupBy,
  type Site,
} from '@trivet/domain';

/** `site` is absent from the one section of closed alerts, which mixes sites. */
export type AlertSection = { key: string; site?: Site; data: AlertDetail[] };

function compareOpenAlerts(first: AlertDetail, second: AlertDetail): number {
  return (
    ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind) ||
    compareInstants(second.createdAt, first.createdAt) ||
    compareInstants(second.instance.dueAt, first.instance.dueAt)
  );
}

function hasFail({ data }: AlertSection): boolean {
  return data.some(({ kind }) => kind === 'fail');
}

/** Puts the sites with a fail first, and otherwise keeps the order of `sites`. */
export function groupOpenAlerts(
  alerts: AlertDetail[],
  sites: Site[],
): AlertSection[] {
  const alertsBySiteId = groupBy(alerts, ({ siteId }) => siteId);
  const sections = sites.flatMap(site => {
    const data = alertsBySiteId.get(site.id)?.sort(compareOpenAlerts);
    return data ? { key: site.id, site, data } : [];
  });
  return [
    ...sections.filter(hasFail),
    ...sections.filter(section => !hasFail(section)),
  ];
}

export function groupClosedAlerts(alerts: AlertDetail[]): AlertSection[] {
  const getTime = (alert: AlertDetail) =>
    getAlertClosedAt(alert) ?? alert.createdAt;
  const data = [...alerts].sort((first, second) =>
    compareInstants(getTime(second), getTime(first)),
  );
  return data.length > 0 ? [{ key: 'closed', data }] : [];
}
