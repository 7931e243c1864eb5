import { StyleSheet, View } from 'react-native';
import OptionRow from '../../components/form/OptionRow';
import Icon from '../../components/Icon';
import TitleBlock from '../../components/TitleBlock';
import { colors, commonStyles, spacing } from '../../theme';

export type StarterCheckboxProps = {
  label: string;
  description: string;
  /** Replaces the checkbox and the description. */
  unavailableReason: string | undefined;
  isSelected: boolean;
  onPress: () => void;
};

const StarterCheckbox = ({
  unavailableReason,
  ...optionProps
}: StarterCheckboxProps) =>
  unavailableReason ? (
    <View accessible style={[commonStyles.inputBox, styles.unavailable]}>
      <Icon
        name="remove-circle-outline"
        size={24}
        color={colors.controlBorder}
      />
      <TitleBlock
        title={optionProps.label}
        subtitle={unavailableReason}
        titleColor={colors.secondaryText}
      />
    </View>
  ) : (
    <OptionRow role="checkbox" {...optionProps} />
  );

const styles = StyleSheet.create({
  unavailable: {
    gap: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
});

export default StarterCheckbox;
