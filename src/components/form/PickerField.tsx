import { StyleSheet } from 'react-native';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing, tones } from '../../theme';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';
import Field, { type FieldProps } from './Field';

export type PickerFieldProps = FieldProps & {
  icon?: IconName;
  placeholder?: string;
};

type Props = PickerFieldProps & {
  valueText: string | undefined;
  onPress: () => void;
};

/** Looks like a text field, and opens a sheet or a picker when pressed. */
const PickerField = ({
  icon,
  placeholder,
  valueText,
  onPress,
  ...fieldProps
}: Props) => (
  <Field {...fieldProps}>
    <Touchable
      aria-label={joinLabels(fieldProps.label, valueText ?? placeholder)}
      onPress={() => onPress()}
      style={[
        commonStyles.inputBox,
        styles.box,
        fieldProps.error !== undefined && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <AppText
        color={valueText ? colors.text : colors.secondaryText}
        numberOfLines={3}
        style={commonStyles.fill}
      >
        {valueText ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={18} color={colors.secondaryText} />
    </Touchable>
  </Field>
);

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm },
  invalid: { borderColor: tones.fail.text },
});

export default PickerField;
