import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

type Props = { children: ReactNode };

const SheetScrollView = ({ children }: Props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    alwaysBounceVertical={false}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

export default SheetScrollView;
