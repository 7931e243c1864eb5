import {
  PUSHED_ALERT_KINDS,
  type PushedAlert,
  type PushMessage,
} from '@trivet/domain';
import { baseApi } from '../../api/baseApi';
import { postPushRegistration } from '../../api/pushApi';
import { selectSyncSiteIds } from '../../sites/siteSelectors';
import type { AppThunk } from '../../store/types';
import { buildAlertNotification } from './buildAlertNotification';
import { createThrottle } from './createThrottle';

/** The shortest time between two reactions of each kind, however many sites are busy. */
export const MIN_INTERVALS_MS = {
  sync: 2000,
  refetch: 30_000,
  fail: 15_000,
  overdue: 300_000,
};

/** Syncs, refetches and notifies in response to push messages. Returns the function that stops. */
export function watchPushMessages(deviceId: string): AppThunk<() => void> {
  return (dispatch, getState, { services, apiClient, syncScheduler }) => {
    const { pushGateway, notifications, crashReporter } = services;
    const refetchActivity = () =>
      dispatch(baseApi.util.invalidateTags(['Activity']));

    const createAlertThrottle = (kind: PushedAlert['kind']) =>
      createThrottle<PushedAlert>(MIN_INTERVALS_MS[kind], alerts => {
        refetchActivity();
        notifications
          .showNotification(buildAlertNotification(kind, alerts))
          .catch(error => crashReporter.recordError(error));
      });
    const throttles = {
      sync: createThrottle(MIN_INTERVALS_MS.sync, () =>
        syncScheduler.requestSync(),
      ),
      refetch: createThrottle(MIN_INTERVALS_MS.refetch, refetchActivity),
      fail: createAlertThrottle('fail'),
      overdue: createAlertThrottle('overdue'),
    };

    const isCached = (siteId: string) =>
      selectSyncSiteIds(getState()).includes(siteId);

    function handleMessage(message: PushMessage): void {
      if (message.type === 'ready') {
        // Changes made while the device was disconnected are not pushed.
        throttles.sync.addItems([message]);
      } else if (message.type === 'change') {
        if (message.hasConfigurationChanged || message.siteIds.some(isCached)) {
          throttles.sync.addItems([message]);
        }
        throttles.refetch.addItems(message.siteIds.filter(id => !isCached(id)));
      } else if (message.type === 'alerts') {
        const alerts = message.alerts.filter(
          alert => alert.deviceId !== deviceId,
        );
        for (const kind of PUSHED_ALERT_KINDS) {
          throttles[kind].addItems(alerts.filter(alert => alert.kind === kind));
        }
      }
    }

    const unsubscribe = pushGateway.onMessage(handleMessage);
    const unregister = pushGateway.register(deviceId, deviceToken =>
      postPushRegistration(apiClient, deviceToken),
    );
    return () => {
      unregister();
      unsubscribe();
      Object.values(throttles).forEach(throttle => throttle.cancel());
    };
  };
}
