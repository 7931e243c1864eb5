import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Logo from '../../components/brand/Logo';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  spacing,
  useLayout,
} from '../../theme';

/** The logo, name and tagline, for use on the brand gradient. */
const BrandMark = () => {
  const { t } = useTranslation();
  const { isShort } = useLayout();

  return (
    <View style={styles.mark}>
      <Logo size={isShort ? 64 : 104} color={colors.inverseText} />
      <AppText
        variant="display"
        color={colors.inverseText}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={colors.inverseText}
        style={commonStyles.centeredText}
      >
        {t('auth.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  name: { fontSize: 36, lineHeight: 42 },
});

export default BrandMark;
