import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../i18n/formatters';
import { commonStyles, sizes, spacing, tones, useLayout } from '../theme';
import Badge, { type BadgeProps } from './Badge';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import TitleBlock from './TitleBlock';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Its tone also colours the card's left edge. */
  badge: BadgeProps;
  /** Further badges, shown beneath the subtitle. */
  tags?: BadgeProps[];
  isSelected?: boolean;
  onPress?: () => void;
};

const WorkCard = ({
  icon,
  title,
  subtitle,
  badge,
  tags = [],
  isSelected = false,
  onPress,
}: Props) => {
  const { hasLargeText } = useLayout();
  const lowerBadges = hasLargeText ? [badge, ...tags] : tags;

  return (
    <Touchable
      aria-label={joinLabels(
        title,
        subtitle,
        badge.label,
        ...tags.map(tag => tag.label),
      )}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[
        commonStyles.card,
        styles.card,
        isSelected && commonStyles.selected,
      ]}
    >
      <View
        style={[styles.edge, { backgroundColor: tones[badge.tone].solid }]}
      />
      <View style={commonStyles.row}>
        <IconTile icon={icon} />
        <TitleBlock title={title} subtitle={subtitle} />
        {!hasLargeText && <Badge {...badge} />}
      </View>
      {lowerBadges.length > 0 && (
        <View style={[commonStyles.wrappingRow, styles.lowerBadges]}>
          {lowerBadges.map(lowerBadge => (
            <Badge key={lowerBadge.label} {...lowerBadge} />
          ))}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    gap: spacing.xs,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  lowerBadges: { gap: spacing.xs, marginLeft: sizes.iconTile + spacing.md },
});

export default WorkCard;
