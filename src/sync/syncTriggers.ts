import { AppState } from 'react-native';
import type { AppThunk } from '../store/types';
import { connectivityChanged } from './syncSlice';

export function requestSync(): AppThunk {
  return (_dispatch, _getState, { syncScheduler }) =>
    syncScheduler.requestSync();
}

export function stopSyncing(): AppThunk {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.stop();
}

/** Syncs on reconnect and on foreground. Returns the function that stops all syncing. */
export function watchSyncTriggers(): AppThunk<() => void> {
  return (dispatch, getState, { services, syncScheduler }) => {
    const unsubscribeFromConnectivity = services.connectivity.onChange(
      isOnline => {
        const hasReconnected = isOnline && !getState().sync.isOnline;
        dispatch(connectivityChanged(isOnline));
        if (hasReconnected) {
          syncScheduler.requestSync();
        }
      },
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          syncScheduler.requestSync();
        }
      },
    );

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      dispatch(stopSyncing());
    };
  };
}
