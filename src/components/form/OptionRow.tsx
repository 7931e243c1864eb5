import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type Props = {
  label: string;
  description?: string;
  role?: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
};

const OptionRow = ({
  label,
  description,
  role = 'radio',
  isSelected,
  onPress,
}: Props) => (
  <Touchable
    role={role}
    aria-label={joinLabels(label, description)}
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[
      commonStyles.inputBox,
      styles.row,
      isSelected && commonStyles.selected,
    ]}
  >
    <Icon
      name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
      size={24}
      color={isSelected ? colors.accent : colors.controlBorder}
    />
    <View style={commonStyles.fill}>
      <AppText style={styles.label}>{label}</AppText>
      {description ? (
        <AppText variant="detail" color={colors.secondaryText}>
          {description}
        </AppText>
      ) : null}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { fontWeight: '500' },
});

export default OptionRow;
