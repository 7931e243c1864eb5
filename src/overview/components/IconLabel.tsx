import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import { colors, commonStyles, spacing } from '../../theme';

type Props = { icon: IconName; label: string; emphasisColor?: string };

const IconLabel = ({ icon, label, emphasisColor }: Props) => {
  const color = emphasisColor ?? colors.secondaryText;

  return (
    <View style={[commonStyles.row, styles.row]}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant={emphasisColor ? 'label' : 'detail'}
        color={color}
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});

export default IconLabel;
