import { type ReactNode, useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useLayout } from '../theme';

type Props = { children: ReactNode };

/** Removes the inset on the edge that the tab bar or the rail already covers. */
const TabInsets = ({ children }: Props) => {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const screenInsets = useMemo(
    () => (isTablet ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isTablet],
  );

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
};

export default TabInsets;
