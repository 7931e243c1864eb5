import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../auth/useCurrentUser';
import type { Check } from '../../checks/Check';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import BrandGradient from '../../components/brand/BrandGradient';
import LightStatusBar from '../../components/brand/LightStatusBar';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import RecorderSwitch from '../../team/components/RecorderSwitch';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  sizes,
  spacing,
  useLayout,
} from '../../theme';
import DayProgress from './DayProgress';

type Props = {
  title: string;
  subtitle: string;
  /** Makes the avatar switch who is recording at this site. */
  siteId?: string;
  checks?: Check[];
  onSwitchSite?: () => void;
};

const TodayHeader = ({
  title,
  subtitle,
  siteId,
  checks = [],
  onSwitchSite,
}: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTablet, isShort } = useLayout();
  const user = useCurrentUser();
  const gap = isShort ? spacing.sm : spacing.lg;

  return (
    <View style={[styles.header, { paddingTop: insets.top + gap }]}>
      {/* On a tablet the status bar also spans the white rail and detail pane. */}
      {!isTablet && <LightStatusBar />}
      <BrandGradient />
      <View style={[commonStyles.column, styles.content, { gap }]}>
        <View style={commonStyles.row}>
          <Touchable
            role={onSwitchSite ? 'button' : 'heading'}
            aria-label={joinLabels(
              title,
              subtitle,
              onSwitchSite && t('today.switchSite'),
            )}
            disabled={!onSwitchSite}
            onPress={onSwitchSite}
            style={styles.site}
          >
            <View style={styles.siteName}>
              <AppText
                variant="title"
                color={colors.inverseText}
                numberOfLines={2}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                style={commonStyles.shrink}
              >
                {title}
              </AppText>
              {onSwitchSite && (
                <Icon name="chevron-down" color={colors.inverseText} />
              )}
            </View>
            <AppText
              variant="detail"
              color={colors.inverseText}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          </Touchable>
          {siteId ? (
            <RecorderSwitch siteId={siteId} backgroundColor={colors.surface} />
          ) : (
            <Avatar name={user.displayName} backgroundColor={colors.surface} />
          )}
        </View>
        {checks.length > 0 && <DayProgress checks={checks} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  site: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  siteName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default TodayHeader;
