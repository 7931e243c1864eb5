import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import {
  colors,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useLayout,
} from '../../theme';
import { KEYPAD_ROWS, type KeypadKey } from '../keypad';

type Props = { onKeyPress: (key: KeypadKey) => void };

const Keypad = ({ onKeyPress }: Props) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isShort } = useLayout();
  const gap = isShort ? spacing.xs : spacing.sm;
  const keyLabels: Partial<Record<KeypadKey, string>> = {
    sign: t('common.changeSign'),
    '.': t('recording.decimalKey'),
  };

  const pressKey = (key: KeypadKey) => {
    haptics.playTick();
    onKeyPress(key);
  };

  return (
    <View style={{ gap }}>
      {KEYPAD_ROWS.map(row => (
        <View key={row[0]} style={[styles.row, { gap }]}>
          {row.map(key => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() => pressKey(key)}
              style={[styles.key, isShort && styles.shortKey]}
            >
              <AppText
                variant="headline"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={styles.keyText}
              >
                {key === 'sign' ? '+/−' : key}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shortKey: { height: 56 },
  keyText: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
});

export default Keypad;
