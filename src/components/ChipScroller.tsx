import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';

type Props = {
  /** Wraps instead of scrolling. Changing it does not remount `children`. */
  isWrapping?: boolean;
  children: ReactNode;
};

/** One scrolling row of chips that extends through its parent's gutters. */
const ChipScroller = ({ isWrapping = false, children }: Props) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={[styles.content, isWrapping && styles.wrapping]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 2,
  },
  wrapping: { width: '100%', flexWrap: 'wrap' },
});

export default ChipScroller;
