import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails, joinLabels } from '../i18n/formatters';
import {
  colors,
  commonStyles,
  sizes,
  spacing,
  tones,
  useLayout,
} from '../theme';
import Badge, { type BadgeProps } from './Badge';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import TitleBlock from './TitleBlock';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  reading?: string | false;
  subtitle: string;
  /** Its tone also colours the card's left edge. */
  badge: BadgeProps;
  /** Further badges, shown beneath the subtitle. */
  tags?: BadgeProps[];
  /** A row beneath the pressable area, which can hold its own control. */
  footer?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
};

const WorkCard = ({
  icon,
  title,
  reading,
  subtitle,
  badge,
  tags = [],
  footer,
  isSelected = false,
  onPress,
}: Props) => {
  const { hasLargeText } = useLayout();
  const lowerBadges = hasLargeText ? [badge, ...tags] : tags;

  return (
    <View
      style={[
        commonStyles.card,
        styles.card,
        isSelected && commonStyles.selected,
      ]}
    >
      <View
        style={[styles.edge, { backgroundColor: tones[badge.tone].solid }]}
      />
      <Touchable
        aria-label={joinLabels(
          joinDetails(title, reading),
          subtitle,
          badge.label,
          ...tags.map(tag => tag.label),
        )}
        aria-selected={isSelected}
        disabled={!onPress}
        onPress={onPress}
        style={styles.content}
      >
        <View style={commonStyles.row}>
          <IconTile icon={icon} />
          <TitleBlock title={title} reading={reading} subtitle={subtitle} />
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
      {footer && (
        <View
          style={[
            commonStyles.row,
            styles.footer,
            hasLargeText && commonStyles.wrappingRow,
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  content: { padding: spacing.md, paddingLeft: spacing.lg, gap: spacing.xs },
  footer: {
    justifyContent: 'space-between',
    marginLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
  lowerBadges: { gap: spacing.xs, marginLeft: sizes.iconTile + spacing.md },
});

export default WorkCard;
