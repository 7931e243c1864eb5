import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { NotificationPermission } from '../services/Notifications';
import { useAppDispatch } from '../store/hooks';
import { permissionRead } from './permissionSlice';

/** Requests the notification permission on mount, and reads it again on each return to the foreground. */
export function usePermissionRequest(): void {
  const { notifications, crashReporter } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const storePermission = (result: Promise<NotificationPermission>) =>
      result
        .then(permission => dispatch(permissionRead(permission)))
        .catch(error => crashReporter.recordError(error));

    storePermission(notifications.requestPermission());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        storePermission(notifications.getPermission());
      }
    });
    return () => subscription.remove();
  }, [crashReporter, dispatch, notifications]);
}
