import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import SectionTitle from '../SectionTitle';

const ListSectionHeader = (props: ComponentProps<typeof SectionTitle>) => (
  <View style={styles.header}>
    <SectionTitle {...props} />
  </View>
);

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

export default ListSectionHeader;
