import { StyleSheet, View } from 'react-native';
import { commonStyles, radii, spacing, type Tone, tones } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export type BadgeProps = {
  label: string;
  tone: Tone;
  icon?: IconName;
  isLarge?: boolean;
};

const Badge = ({ label, tone, icon, isLarge = false }: BadgeProps) => {
  const { text, tint } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={text} />}
      <AppText
        variant={isLarge ? 'label' : 'captionStrong'}
        color={text}
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});

export default Badge;
