import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, radii, spacing } from '../theme';
import AppText from './AppText';

const SEPARATOR_SIZE = 3;

type Props = {
  title: string;
  /** Follows the title after a dot, or starts a new line without one. */
  reading?: string | false;
  subtitle?: string;
  titleColor?: string;
};

/** A title over a grey line, filling the free width of its row. */
const TitleBlock = ({ title, reading, subtitle, titleColor }: Props) => {
  const titleText = (
    <AppText variant="bodyStrong" color={titleColor}>
      {title}
    </AppText>
  );

  return (
    <View style={commonStyles.fill}>
      {reading ? (
        <View style={styles.titleRow}>
          {titleText}
          <View style={styles.reading}>
            <View style={styles.separator} />
            <AppText variant="bodyStrong">{reading}</AppText>
          </View>
        </View>
      ) : (
        titleText
      )}
      {subtitle ? (
        <AppText variant="detail" color={colors.secondaryText}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    overflow: 'hidden',
  },
  reading: { justifyContent: 'center' },
  // Positioned in `columnGap`, so `titleRow` clips it when the reading wraps.
  separator: {
    position: 'absolute',
    left: -(spacing.md + SEPARATOR_SIZE) / 2,
    width: SEPARATOR_SIZE,
    height: SEPARATOR_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});

export default TitleBlock;
