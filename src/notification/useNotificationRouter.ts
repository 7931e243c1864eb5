import { useEffect, useEffectEvent } from 'react';
import { useIsModalOpen } from '../components/sheets/openModals';
import { useServices } from '../context/ServicesContext';
import { useMainNavigation } from '../navigation/useMainNavigation';
import type { NotificationData } from '../services/Notifications';
import { useAppDispatch } from '../store/hooks';
import type { MainScreenProps } from '../types/navigation';
import { findRemindedCheck } from './findRemindedCheck';
import { notificationTargetSchema } from './notificationTarget';

/** Opens the target of each pressed notification. It must be the only subscriber to `onPress`. */
export function useNotificationRouter(): void {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const isModalOpen = useIsModalOpen();

  const isCheckOpen = (instanceId: string) => {
    const route = navigation.getState().routes.at(-1);
    return (
      route?.name === 'RecordCheck' &&
      (route as MainScreenProps<'RecordCheck'>['route']).params.instance.id ===
        instanceId
    );
  };

  const openCheck = (siteId: string, instanceId: string) => {
    const params = dispatch(findRemindedCheck(siteId, instanceId));
    if (params && !isCheckOpen(params.instance.id)) {
      // `navigate` would replace the half-filled form of another check.
      navigation.push('RecordCheck', params);
    }
  };

  const openTarget = useEffectEvent((data: NotificationData) => {
    const target = notificationTargetSchema.safeParse(data).data;
    if (target?.screen === 'check') {
      openCheck(target.siteId, target.instanceId);
    } else if (target?.screen === 'alerts') {
      navigation.popTo('Tabs', {
        screen: 'Alerts',
        params: { siteId: null, status: 'open' },
      });
    }
  });

  // A press stays buffered while a Modal is open: the Modal would cover the
  // target, and iOS cannot present a form's discard prompt beside it.
  useEffect(() => {
    if (isModalOpen) {
      return undefined;
    }
    return notifications.onPress(data => openTarget(data));
  }, [isModalOpen, notifications]);
}
