import { StyleSheet, View } from 'react-native';
import { colors, LIMITED_FONT_SCALE, radii, sizes } from '../theme';
import AppText from './AppText';

type Props = {
  name: string;
  size?: number;
  backgroundColor?: string;
};

function getInitials(name: string): string {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  return [firstName, ...otherNames.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const Avatar = ({
  name,
  size = sizes.iconTile,
  backgroundColor = colors.accentTint,
}: Props) => (
  <View
    aria-hidden
    style={[styles.avatar, { width: size, height: size, backgroundColor }]}
  >
    <AppText
      variant={size > sizes.touchTarget ? 'title' : 'label'}
      color={colors.primary}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default Avatar;
