import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { watchPushMessages } from './watchPushMessages';

/** Receives push messages while the calling component is mounted, which must be while a user is signed in. */
export function usePushMessages(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [deviceId, setDeviceId] = useState<string>();

  useEffect(() => {
    services
      .getDeviceId()
      .then(setDeviceId)
      .catch(error => services.crashReporter.recordError(error));
  }, [services]);

  useEffect(
    () => (deviceId ? dispatch(watchPushMessages(deviceId)) : undefined),
    [deviceId, dispatch],
  );
}
