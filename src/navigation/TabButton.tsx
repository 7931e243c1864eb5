import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon, { type IconName } from '../components/Icon';
import Touchable from '../components/Touchable';
import { joinLabels } from '../i18n/formatters';
import {
  colors,
  commonStyles,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  tones,
  useLayout,
} from '../theme';
import type { MainTabParamList } from '../types/navigation';

const TAB_ICONS: Record<
  keyof MainTabParamList,
  { selected: IconName; unselected: IconName }
> = {
  Today: { selected: 'today', unselected: 'today-outline' },
  History: { selected: 'time', unselected: 'time-outline' },
  Alerts: { selected: 'notifications', unselected: 'notifications-outline' },
  Overview: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  More: { selected: 'grid', unselected: 'grid-outline' },
};

type Props = {
  name: keyof MainTabParamList;
  badge: string | number | undefined;
  isSelected: boolean;
  onPress: () => void;
};

const TabButton = ({ name, badge, isSelected, onPress }: Props) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const label = t(`tabs.${name}`);
  const color = isSelected ? colors.primary : colors.secondaryText;

  return (
    <Touchable
      role="tab"
      aria-label={joinLabels(label, badge?.toString())}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, !isTablet && commonStyles.fill]}
    >
      <Icon
        name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={color}
      />
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </AppText>
      {badge !== undefined && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color={colors.inverseText}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {badge}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '52%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: tones.fail.solid,
  },
});

export default TabButton;
