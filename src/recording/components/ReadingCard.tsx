import { evaluateTemperature, type TemperatureLimits } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import type { BadgeProps } from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { joinLabels } from '../../i18n/formatters';
import {
  colors,
  commonStyles,
  radii,
  sizes,
  spacing,
  tones,
  useLayout,
} from '../../theme';
import { parseTemperature } from '../readingValues';
import LimitBadge from './LimitBadge';
import LimitGauge from './LimitGauge';

/** A longer reading would reach the delete key at full size. */
const MAX_FULL_SIZE_LENGTH = 4;

type Props = {
  valueText: string;
  limits: TemperatureLimits;
  outcomeBadge?: BadgeProps;
  onDelete: () => void;
};

const ReadingCard = ({ valueText, limits, outcomeBadge, onDelete }: Props) => {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { valueC, errorCode } = parseTemperature(valueText);
  const color =
    valueC === null
      ? colors.text
      : tones[outcomeBadge?.tone ?? evaluateTemperature(valueC, limits)].text;
  const isCompact = isShort || valueText.length > MAX_FULL_SIZE_LENGTH;

  return (
    <View style={[commonStyles.card, styles.card, isShort && styles.shortCard]}>
      <View style={[styles.readingRow, isShort && styles.shortReadingRow]}>
        <View
          accessible
          aria-label={
            valueText
              ? joinLabels(t('recording.reading'), `${valueText} °C`)
              : t('recording.noReading')
          }
          style={styles.reading}
        >
          <AppText
            variant="reading"
            color={valueText ? color : tones.neutral.solid}
            allowFontScaling={false}
            style={isCompact && styles.compactValue}
          >
            {valueText || '– –'}
          </AppText>
          <AppText
            variant="display"
            color={colors.secondaryText}
            allowFontScaling={false}
            style={styles.unit}
          >
            °C
          </AppText>
        </View>
        <IconButton
          icon="backspace-outline"
          label={t('recording.deleteKey')}
          isDisabled={valueText === ''}
          onPress={onDelete}
          style={styles.deleteKey}
        />
      </View>
      <View style={styles.badgeRow}>
        <LimitBadge
          valueC={valueC}
          errorCode={errorCode}
          limits={limits}
          outcomeBadge={outcomeBadge}
        />
      </View>
      {(limits.minC !== null || limits.maxC !== null) && (
        <LimitGauge limits={limits} valueC={valueC} markerColor={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
  shortCard: {
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
  },
  readingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 76,
    paddingLeft: spacing.xxl * 2,
  },
  shortReadingRow: { height: sizes.button },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 6,
  },
  compactValue: { fontSize: 48, lineHeight: 56 },
  unit: { fontWeight: '600' },
  deleteKey: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.control,
  },
  badgeRow: { alignItems: 'center' },
});

export default ReadingCard;
