import { SIGN_IN_CODE_LENGTH } from '@trivet/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  tones,
  useReducedMotion,
} from '../../theme';

const SHAKE_OFFSETS = [10, -10, 6, -6, 0];
const SHAKE_STEP_MS = 55;

type Props = {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

/** Six boxes beneath one invisible input, which receives typing, paste and one-time-code autofill. */
const CodeInput = ({ code, hasError, onChange }: Props) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (hasError && !isMotionReduced) {
      Animated.sequence(
        SHAKE_OFFSETS.map(toValue =>
          Animated.timing(translateX, {
            toValue,
            duration: SHAKE_STEP_MS,
            useNativeDriver: true,
          }),
        ),
      ).start();
    }
  }, [hasError, isMotionReduced, translateX]);

  return (
    <Animated.View style={[styles.boxes, { transform: [{ translateX }] }]}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index < code.length && commonStyles.selected,
            index === code.length && styles.active,
            hasError && styles.invalid,
          ]}
        >
          <AppText
            variant="headline"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {code[index]}
          </AppText>
        </View>
      ))}
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: tones.fail.text, backgroundColor: tones.fail.tint },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});

export default CodeInput;
