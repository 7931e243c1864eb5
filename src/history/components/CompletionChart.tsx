import { type CompletionBar, formatDate, formatPercent } from '@trivet/domain';
import { t } from 'i18next';
import {
  BarChart,
  type BarChartRenderBarProps,
} from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';
import { getCompletionTone } from '../../checks/completionTone';
import ChartFrame from '../../components/charts/ChartFrame';
import { CHART_THEME } from '../../components/charts/chartTheme';
import { joinLabels } from '../../i18n/formatters';
import { colors, tones } from '../../theme';

const CHART_HEIGHT = 124;
/** Keeps a bar of 0%, or of a day without checks, visible. */
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 32;
const MAX_LABELLED_BAR_COUNT = 7;

type Props = { bars: CompletionBar[]; isWeekly: boolean };

function describeBar({ completionPercent, isClosed }: CompletionBar): string {
  if (completionPercent !== null) {
    return formatPercent(completionPercent);
  }
  return t(isClosed ? 'history.chart.closed' : 'history.chart.none');
}

const CompletionChart = ({ bars, isWeekly }: Props) => {
  const hasValueLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const dateStyle = hasValueLabels && !isWeekly ? 'weekday' : 'short';
  const dateLabels = bars.map(bar => formatDate(bar.firstDate, dateStyle));

  const renderBar = ({ bar }: BarChartRenderBarProps<CompletionBar>) => {
    const width = Math.min(bar.width, MAX_BAR_WIDTH);
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const centerX = bar.x + bar.width / 2;
    const top = bar.baselineY - height;

    return (
      bar.raw && (
        <G>
          <Rect
            x={centerX - width / 2}
            y={top}
            width={width}
            height={height}
            rx={Math.min(width / 4, height / 2)}
            fill={tones[getCompletionTone(bar.raw.completionPercent)].solid}
          />
          {hasValueLabels && (
            <Text
              x={centerX}
              y={top - 6}
              fontSize={11}
              textAnchor="middle"
              fill={colors.secondaryText}
            >
              {describeBar(bar.raw)}
            </Text>
          )}
        </G>
      )
    );
  };

  return (
    <ChartFrame
      label={joinLabels(
        t('history.chart.label'),
        ...bars.map((bar, index) => `${dateLabels[index]} ${describeBar(bar)}`),
      )}
      height={CHART_HEIGHT}
      renderChart={size => (
        <BarChart
          {...size}
          data={bars.map(bar => ({
            ...bar,
            value: bar.completionPercent ?? 0,
          }))}
          xKey="firstDate"
          yKey="value"
          yDomain={[0, 100]}
          yTickCount={3}
          theme={CHART_THEME}
          barWidthRatio={0.8}
          showHorizontalGridLines={!hasValueLabels}
          formatXLabel={(_, index) => dateLabels[index] ?? ''}
          formatYLabel={value => (hasValueLabels ? '' : `${value}%`)}
          renderBar={renderBar}
        />
      )}
    />
  );
};

export default CompletionChart;
