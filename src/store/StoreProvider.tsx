import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { baseApi } from '../api/baseApi';
import LaunchScreen from '../auth/screens/LaunchScreen';
import { showErrorMessage } from '../components/feedback/flashMessages';
import { useServices } from '../context/ServicesContext';
import { watchDeviceClock } from '../cooling/clock/batchClockThunks';
import { describeFailure } from '../i18n/errorMessages';
import { watchSyncTriggers } from '../sync/syncTriggers';
import { createAppStore } from './createAppStore';
import { restoreState } from './restoreState';

type Props = { children: ReactNode };

/** Creates the store and renders `children` once it is restored from the device. */
const StoreProvider = ({ children }: Props) => {
  const services = useServices();
  const [store] = useState(() =>
    createAppStore(services, failure =>
      showErrorMessage(describeFailure(failure)),
    ),
  );
  const [status, setStatus] = useState<'loading' | 'failed' | 'ready'>(
    'loading',
  );

  const restoreStore = useCallback(async () => {
    setStatus('loading');
    try {
      await store.dispatch(restoreState());
      setStatus('ready');
    } catch (error) {
      services.crashReporter.recordError(error);
      setStatus('failed');
    }
  }, [services, store]);

  useEffect(() => {
    restoreStore();
    const stopSyncing = store.dispatch(watchSyncTriggers());
    const stopSampling = store.dispatch(watchDeviceClock());
    return () => {
      stopSyncing();
      stopSampling();
      // Cancels the timers that expire cached responses.
      store.dispatch(baseApi.util.resetApiState());
    };
  }, [restoreStore, store]);

  return status === 'ready' ? (
    <Provider store={store}>{children}</Provider>
  ) : (
    <LaunchScreen hasFailed={status === 'failed'} onRetry={restoreStore} />
  );
};

export default StoreProvider;
