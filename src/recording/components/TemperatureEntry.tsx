import {
  formatReading,
  isMinusSignLikelyMissing,
  type TemperatureLimits,
} from '@trivet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { BadgeProps } from '../../components/Badge';
import Notice from '../../components/Notice';
import { commonStyles, spacing, useLayout } from '../../theme';
import { applyKey, type KeypadKey } from '../keypad';
import { parseTemperature } from '../readingValues';
import Keypad from './Keypad';
import ReadingCard from './ReadingCard';

/** Below this window height, as on a phone in landscape, the keypad sits beside the reading. */
const MIN_STACKED_HEIGHT = 540;
/** Below this window height the chips fit above the keypad only with the smallest gaps. */
const MIN_SPACED_HEIGHT = 664;

type Props = {
  valueText: string;
  limits: TemperatureLimits;
  /** Replaces the comparison with `limits`, for a reading whose outcome also depends on its time. */
  outcomeBadge?: BadgeProps;
  onChange: (valueText: string) => void;
  /** Shown between the reading and the keypad. */
  children?: ReactNode;
};

const TemperatureEntry = ({
  valueText,
  limits,
  outcomeBadge,
  onChange,
  children,
}: Props) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isShort, isTall, hasLargeText } = useLayout();
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const gap = height < MIN_SPACED_HEIGHT ? spacing.xs : spacing.sm;
  const padding = isShort ? gap : spacing.md;
  const { valueC } = parseTemperature(valueText);

  const pressKey = (key: KeypadKey) => onChange(applyKey(valueText, key));

  return (
    <View
      style={[
        commonStyles.fill,
        isStacked ? commonStyles.narrowColumn : styles.sideBySide,
        isTall && !hasLargeText && styles.centered,
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={commonStyles.fill}
        contentContainerStyle={[styles.section, { gap, paddingTop: padding }]}
      >
        <ReadingCard
          valueText={valueText}
          limits={limits}
          outcomeBadge={outcomeBadge}
          onDelete={() => pressKey('delete')}
        />
        {valueC !== null && isMinusSignLikelyMissing(valueC, limits) && (
          <Notice
            tone="info"
            icon="help-circle-outline"
            message={t('recording.didYouMean', {
              value: formatReading(-valueC),
            })}
            onPress={() => pressKey('sign')}
          />
        )}
        {children}
      </ScrollView>
      <View
        style={[
          styles.section,
          isStacked
            ? { paddingTop: gap, paddingBottom: padding }
            : styles.sideKeypad,
        ]}
      >
        <Keypad onKeyPress={pressKey} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter },
  centered: { maxHeight: 700, marginVertical: 'auto' },
  sideBySide: { flexDirection: 'row' },
  sideKeypad: { flex: 1, justifyContent: 'center' },
});

export default TemperatureEntry;
