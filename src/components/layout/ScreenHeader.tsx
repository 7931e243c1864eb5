import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  sizes,
  spacing,
  useLayout,
} from '../../theme';
import AppText from '../AppText';
import type { IconName } from '../Icon';
import IconButton from '../IconButton';
import IconTile from '../IconTile';

type Props = {
  title: string;
  subtitle?: string;
  /** Shown before the subtitle. */
  subtitleBadge?: ReactNode;
  /** Without it the title is large, as on a tab or a detail pane. */
  onBack?: () => void;
  /** Shown when there is no back button. */
  icon?: IconName;
  trailing?: ReactNode;
  /** Spans the window instead of lining up with the content column. */
  isFullWidth?: boolean;
  /** Lines up with a narrow content column. */
  isNarrow?: boolean;
  /** Filters or a search field beneath the title. */
  children?: ReactNode;
};

const ScreenHeader = ({
  title,
  subtitle,
  subtitleBadge,
  onBack,
  icon,
  trailing,
  isFullWidth = false,
  isNarrow = false,
  children,
}: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const gap = isShort ? spacing.sm : spacing.md;
  const padding = isShort ? spacing.xs : spacing.md;

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + padding,
          paddingBottom: children ? gap : padding,
        },
      ]}
    >
      <View
        style={[
          styles.content,
          { gap },
          !isFullWidth && commonStyles.column,
          isNarrow && commonStyles.narrowColumn,
        ]}
      >
        <View style={[commonStyles.row, styles.titleRow]}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          {icon && !onBack && <IconTile icon={icon} />}
          <View style={commonStyles.fill}>
            <AppText
              variant={onBack ? 'subtitle' : 'headline'}
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <View style={styles.subtitleRow}>
                {subtitleBadge}
                <AppText
                  style={commonStyles.shrink}
                  variant="detail"
                  color={colors.secondaryText}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {subtitle}
                </AppText>
              </View>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  content: { paddingHorizontal: spacing.gutter },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleRow: { minHeight: sizes.touchTarget },
});

export default ScreenHeader;
