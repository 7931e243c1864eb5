import { removeDuplicates } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Field, { type FieldProps } from '../../components/form/Field';
import LocalValuePicker from '../../components/form/LocalValuePicker';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { colors, commonStyles, radii, spacing } from '../../theme';

const INITIAL_PICKER_TIME = '09:00';

type Props = FieldProps & {
  times: string[];
  onChange: (times: string[]) => void;
};

const TimeListField = ({ times, onChange, ...fieldProps }: Props) => {
  const { t } = useTranslation();
  // `replacedTime` is undefined while adding.
  const [picker, setPicker] = useState<{ replacedTime?: string } | null>(null);

  const omitTime = (omittedTime?: string) =>
    times.filter(time => time !== omittedTime);

  return (
    <Field {...fieldProps}>
      <View style={commonStyles.wrappingRow}>
        {times.map(time => (
          <View key={time} style={[styles.chip, commonStyles.selected]}>
            <Touchable
              aria-label={t('schedules.editor.changeTime', { time })}
              onPress={() => setPicker({ replacedTime: time })}
              style={styles.time}
            >
              <AppText variant="bodyStrong">{time}</AppText>
            </Touchable>
            <IconButton
              icon="close"
              label={t('schedules.editor.removeTime', { time })}
              onPress={() => onChange(omitTime(time))}
              style={styles.removeButton}
            />
          </View>
        ))}
        <Chip
          icon="add"
          label={t('schedules.editor.addTime')}
          onPress={() => setPicker({})}
        />
      </View>
      {picker && (
        <LocalValuePicker
          mode="time"
          title={fieldProps.label}
          value={picker.replacedTime ?? times.at(-1) ?? INITIAL_PICKER_TIME}
          onChange={time =>
            onChange(
              removeDuplicates([...omitTime(picker.replacedTime), time]).sort(),
            )
          }
          onClose={() => setPicker(null)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', borderRadius: radii.round, borderWidth: 1 },
  time: { justifyContent: 'center', paddingLeft: spacing.lg },
  removeButton: { backgroundColor: colors.transparent },
});

export default TimeListField;
