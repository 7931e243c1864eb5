import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

type Props = {
  /** States the chart's values for screen readers. */
  label: string;
  height: number;
  renderChart: (size: { width: number; height: number }) => ReactNode;
};

/** Measures the width, which chart-kit needs as a number. */
const ChartFrame = ({ label, height, renderChart }: Props) => {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      <View aria-hidden>{width > 0 && renderChart({ width, height })}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Offsets chart-kit's own padding.
  frame: {
    marginLeft: -spacing.md,
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
});

export default ChartFrame;
