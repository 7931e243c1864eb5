import {
  formatTemperature,
  type PushedAlert,
  removeDuplicates,
} from '@trivet/domain';
import { t } from 'i18next';
import { joinDetails, summariseNames } from '../../i18n/formatters';
import type { LocalNotification } from '../../services/Notifications';
import type { NotificationTarget } from '../notificationTarget';

function describeCheck({ checkName, valueC }: PushedAlert): string {
  return valueC === null
    ? checkName
    : `${checkName} ${formatTemperature(valueC)}`;
}

/** Summarises `alerts`, which are all of `kind`, as one notification. */
export function buildAlertNotification(
  kind: PushedAlert['kind'],
  alerts: PushedAlert[],
): LocalNotification {
  const siteNames = removeDuplicates(alerts.map(({ siteName }) => siteName));
  return {
    // An overdue notification replaces the previous one, and a fail's stays.
    id: kind === 'fail' ? `fail-${alerts[0]?.id}` : 'overdue-alerts',
    title: t(`alerts.notifications.${kind}`, { count: alerts.length }),
    body: joinDetails(
      summariseNames(siteNames),
      siteNames.length === 1 && summariseNames(alerts.map(describeCheck)),
    ),
    data: { screen: 'alerts' } satisfies NotificationTarget,
  };
}
