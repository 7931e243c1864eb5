import { createContext, type ReactNode, useContext, useMemo } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useLayout } from '../theme';

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The insets for a modal, which covers the tab bar too. */
export function useWindowInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  return useContext(WindowInsetsContext) ?? insets;
}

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
    <WindowInsetsContext value={insets}>
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
};

export default TabInsets;
