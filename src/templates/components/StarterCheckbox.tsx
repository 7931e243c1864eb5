import { StyleSheet, View } from 'react-native';
import Badge, { type BadgeProps } from '../../components/Badge';
import OptionRow from '../../components/form/OptionRow';
import TitleBlock from '../../components/TitleBlock';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing } from '../../theme';

export type StarterCheckboxProps = {
  label: string;
  description: string;
  /** Replaces the checkbox, and says why the starter cannot be chosen. */
  unavailableBadge: BadgeProps | undefined;
  isSelected: boolean;
  onPress: () => void;
};

const StarterCheckbox = ({
  unavailableBadge,
  ...optionProps
}: StarterCheckboxProps) =>
  unavailableBadge ? (
    <View
      accessible
      aria-label={joinLabels(optionProps.label, unavailableBadge.label)}
      style={[commonStyles.inputBox, styles.unavailable]}
    >
      <TitleBlock
        title={optionProps.label}
        subtitle={optionProps.description}
      />
      <Badge {...unavailableBadge} />
    </View>
  ) : (
    <OptionRow role="checkbox" {...optionProps} />
  );

const styles = StyleSheet.create({
  unavailable: { paddingVertical: spacing.sm, backgroundColor: colors.inset },
});

export default StarterCheckbox;
