import { formatLimit, formatTemperature } from '@trivet/domain';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import ChartFrame from '../../components/charts/ChartFrame';
import { CHART_THEME } from '../../components/charts/chartTheme';
import { joinLabels } from '../../i18n/formatters';
import { colors, type Tone, tones } from '../../theme';

const CHART_HEIGHT = 180;
const MARGIN_C = 1;

export type TemperaturePoint = { at: string; valueC: number; tone: Tone };

type Props = {
  label: string;
  /** In time order. */
  points: TemperaturePoint[];
  /** Each is drawn as a dashed line. */
  limitsC: number[];
  formatTime: (instant: string) => string;
};

const TemperatureChart = ({ label, points, limitsC, formatTime }: Props) => {
  const valuesC = [...points.map(({ valueC }) => valueC), ...limitsC];
  const timeLabels = points.map(({ at }) => formatTime(at));

  const renderDot = ({ x, y, dataIndex }: LineChartDotRenderProps) => (
    <Circle
      cx={x}
      cy={y}
      r={5}
      fill={tones[points[dataIndex]?.tone ?? 'neutral'].solid}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );

  return (
    <ChartFrame
      label={joinLabels(
        label,
        ...points.map(({ valueC }) => formatTemperature(valueC)),
      )}
      height={CHART_HEIGHT}
      renderChart={size => (
        <LineChart
          {...size}
          data={points.map(({ at, valueC }) => ({
            time: new Date(at),
            valueC,
          }))}
          xKey="time"
          series={[{ yKey: 'valueC', strokeWidth: 2 }]}
          yDomain={{
            min: Math.floor(Math.min(...valuesC) - MARGIN_C),
            max: Math.ceil(Math.max(...valuesC) + MARGIN_C),
          }}
          theme={CHART_THEME}
          showHorizontalGridLines
          referenceLines={limitsC.map(limitC => ({
            y: limitC,
            label: `${formatLimit(limitC)} °C`,
            labelPosition: 'start',
            labelColor: tones.fail.text,
            color: tones.fail.solid,
            strokeDasharray: [4, 4],
          }))}
          formatXLabel={(_, index) => timeLabels[index] ?? ''}
          formatYLabel={valueC => `${formatLimit(valueC)}°`}
          renderDot={renderDot}
        />
      )}
    />
  );
};

export default TemperatureChart;
