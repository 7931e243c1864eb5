import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, commonStyles, spacing, type Tone } from '../../theme';
import AppText from '../AppText';
import Button, { type ButtonAction } from '../Button';
import type { IconName } from '../Icon';
import Illustration from './Illustration';

type Props = {
  /** Without it there is no illustration, for a state that shares its screen. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
  children?: ReactNode;
};

const EmptyState = ({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: Props) => (
  <View style={styles.container}>
    {icon && <Illustration icon={icon} tone={tone} />}
    <AppText variant="title" role="heading" style={commonStyles.centeredText}>
      {title}
    </AppText>
    <AppText color={colors.secondaryText} style={styles.message}>
      {message}
    </AppText>
    {action && <Button {...action} style={styles.action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { maxWidth: 340, textAlign: 'center' },
  action: {
    marginTop: spacing.md,
    minWidth: 200,
    paddingHorizontal: spacing.xxl,
  },
});

export default EmptyState;
