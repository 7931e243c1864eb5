import { useIsFocused } from '@react-navigation/native';

/** A sync covers only the cached sites, so queries over all sites poll in case push is down. */
export const POLLING_OPTIONS = { pollingInterval: 60_000 };

/** Query options for a tab's data: it polls while the tab is visible, and sends no request otherwise. */
export function useLiveQueryOptions() {
  return { ...POLLING_OPTIONS, skip: !useIsFocused() };
}
