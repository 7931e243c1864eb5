import {
  type Alert,
  DEADLINE_ALERT_KINDS,
  type OpenAlertCount,
} from '@trivet/domain';
import { shallowEqual } from 'react-redux';
import { useCountOpenAlertsQuery } from '../api/alertsApi';
import { POLLING_OPTIONS } from '../api/liveQueryOptions';
import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../sync/syncSlice';
import {
  selectCachedSiteIds,
  selectOpenDeviceAlerts,
  selectUnsyncedAlerts,
} from './alertSelectors';

const MAX_BADGE_COUNT = 99;

function toCount({ siteId, kind }: Alert): OpenAlertCount {
  return { siteId, kind, alertCount: 1 };
}

export function sumAlertCounts(counts: OpenAlertCount[] = []): number {
  return counts.reduce((sum, { alertCount }) => sum + alertCount, 0);
}

export function sumDeadlineCounts(counts: OpenAlertCount[]): number {
  return sumAlertCounts(
    counts.filter(({ kind }) => DEADLINE_ALERT_KINDS.includes(kind)),
  );
}

/**
 * Without the server, cached sites are counted on the device and the others keep
 * their last counts. A site and kind can appear more than once.
 */
export function useOpenAlertCounts(): OpenAlertCount[] {
  const isOffline = useAppSelector(selectIsOffline);
  const cachedSiteIds = useAppSelector(selectCachedSiteIds, shallowEqual);
  const deviceAlerts = useAppSelector(selectOpenDeviceAlerts);
  const unsyncedAlerts = useAppSelector(selectUnsyncedAlerts);
  const { data, error } = useCountOpenAlertsQuery(undefined, POLLING_OPTIONS);

  if (data && !error && !isOffline) {
    return [...data.items, ...unsyncedAlerts.map(toCount)];
  }
  const uncachedCounts = data?.items.filter(
    ({ siteId }) => !cachedSiteIds.includes(siteId),
  );
  return [...(uncachedCounts ?? []), ...deviceAlerts.map(toCount)];
}

export function useAlertBadge(): string | undefined {
  const alertCount = sumAlertCounts(useOpenAlertCounts());
  if (alertCount === 0) {
    return undefined;
  }
  return alertCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : `${alertCount}`;
}
