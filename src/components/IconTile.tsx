import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type Tone, tones } from '../theme';
import Icon, { type IconName } from './Icon';

type Props = {
  icon: IconName;
  tone?: Tone;
};

const IconTile = ({ icon, tone = 'brand' }: Props) => (
  <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
    <Icon
      name={icon}
      size={24}
      color={tone === 'brand' ? colors.accent : tones[tone].text}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default IconTile;
