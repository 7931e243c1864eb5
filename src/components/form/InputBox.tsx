import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, commonStyles, spacing, tones, typography } from '../../theme';
import Icon, { type IconName } from '../Icon';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
};

const InputBox = ({
  icon,
  trailing,
  hasError = false,
  onBlur,
  ...inputProps
}: InputBoxProps) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        commonStyles.inputBox,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.fail.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});

export default InputBox;
