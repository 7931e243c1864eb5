import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { colors, typography } from '../../theme';

export const CHART_THEME: CartesianChartTheme = {
  background: colors.transparent,
  plotBackground: colors.surface,
  grid: colors.hairline,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.secondaryText,
  series: [colors.controlBorder],
  typography: { axisLabelSize: typography.caption.fontSize },
};
