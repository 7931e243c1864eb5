import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../theme';
import Button, { type ButtonAction } from './Button';

/** Place it after a list that sets `hasFloatingButton`. */
const FloatingButton = ({ label, onPress, icon = 'add' }: ButtonAction) => {
  const insets = useSafeAreaInsets();

  return (
    <Button
      label={label}
      icon={icon}
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + spacing.gutter }]}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    boxShadow: shadows.floatingButton,
  },
});

export default FloatingButton;
