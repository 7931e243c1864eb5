import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme';

/** Returns a list's `refreshControl`, which spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshList = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}
