import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../i18n/formatters';
import {
  colors,
  commonStyles,
  sizes,
  spacing,
  tones,
  useLayout,
} from '../theme';
import Badge, { type BadgeProps } from './Badge';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import TitleBlock from './TitleBlock';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  badge?: BadgeProps;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};

const MenuRow = ({
  icon,
  title,
  subtitle,
  badge,
  isDestructive = false,
  isSelected = false,
  onPress,
}: Props) => {
  const { hasLargeText } = useLayout();

  return (
    <Touchable
      aria-label={joinLabels(title, subtitle, badge?.label)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        commonStyles.card,
        styles.card,
        isDestructive && styles.destructive,
        isSelected && commonStyles.selected,
      ]}
    >
      <View style={commonStyles.row}>
        <IconTile icon={icon} tone={isDestructive ? 'fail' : 'brand'} />
        <TitleBlock
          title={title}
          subtitle={subtitle}
          titleColor={isDestructive ? tones.fail.text : undefined}
        />
        {badge && !hasLargeText && <Badge {...badge} />}
        {!isDestructive && (
          <Icon name="chevron-forward" color={colors.controlBorder} />
        )}
      </View>
      {badge && hasLargeText && (
        <View style={styles.lowerBadge}>
          <Badge {...badge} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.xs },
  lowerBadge: { flexDirection: 'row', marginLeft: sizes.iconTile + spacing.md },
  destructive: {
    backgroundColor: tones.fail.tint,
    borderColor: tones.fail.soft,
  },
});

export default MenuRow;
