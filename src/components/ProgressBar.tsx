import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

type Props = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
  trackColor?: string;
  height?: number;
};

const ProgressBar = ({
  label,
  progress,
  color = colors.accent,
  trackColor = colors.control,
  height = 8,
}: Props) => {
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${percent}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round },
});

export default ProgressBar;
