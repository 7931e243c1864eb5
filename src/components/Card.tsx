import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { commonStyles, spacing } from '../theme';
import AppText from './AppText';

type Props = {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const Card = ({ title, children, style }: Props) => (
  <View style={[commonStyles.card, styles.card, style]}>
    {title !== undefined && (
      <AppText variant="section" role="heading">
        {title}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
});

export default Card;
