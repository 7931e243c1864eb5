import { formatWeekday, ISO_WEEKDAYS, toggleItem } from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Field, { type FieldProps } from '../../components/form/Field';
import Touchable from '../../components/Touchable';
import { colors, LIMITED_FONT_SCALE, radii, sizes, spacing } from '../../theme';

type Props = FieldProps & {
  /** `radio` chooses exactly one day. */
  role?: 'checkbox' | 'radio';
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
};

const WeekdayField = ({
  role = 'checkbox',
  weekdays,
  onChange,
  ...fieldProps
}: Props) => (
  <Field {...fieldProps}>
    <View style={styles.week}>
      {ISO_WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            hitSlop={spacing.xs / 2}
            onPress={() =>
              onChange(
                role === 'radio'
                  ? [weekday]
                  : toggleItem(weekdays, weekday).sort(),
              )
            }
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.inverseText : colors.text}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default WeekdayField;
