import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import TitleBlock from '../../components/TitleBlock';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing } from '../../theme';

type Props = {
  name: string;
  subtitle?: string;
  isSelected?: boolean;
  onPress: () => void;
};

const PersonRow = ({ name, subtitle, isSelected = false, onPress }: Props) => (
  <Touchable
    aria-label={joinLabels(name, subtitle)}
    aria-selected={isSelected}
    onPress={() => onPress()}
    style={[
      commonStyles.card,
      commonStyles.row,
      styles.row,
      isSelected && commonStyles.selected,
    ]}
  >
    <Avatar
      name={name}
      backgroundColor={isSelected ? colors.surface : undefined}
    />
    <TitleBlock title={name} subtitle={subtitle} />
    {isSelected ? (
      <Icon name="checkmark-circle" size={24} color={colors.accent} />
    ) : (
      <Icon name="chevron-forward" color={colors.controlBorder} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});

export default PersonRow;
