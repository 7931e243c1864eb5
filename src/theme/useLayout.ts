import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

const SHORT_WINDOW_HEIGHT = 760;
const TALL_WINDOW_HEIGHT = 1000;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= breakpoints.tablet,
    isSplitView: width >= breakpoints.splitView,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isTall: height >= TALL_WINDOW_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
