import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import SectionTitle from '../SectionTitle';

type Props = ComponentProps<typeof SectionTitle> & { isFirst?: boolean };

const ListSectionHeader = ({ isFirst = false, ...titleProps }: Props) => (
  <View style={[styles.header, isFirst && styles.first]}>
    <SectionTitle {...titleProps} />
  </View>
);

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  first: { paddingTop: 0 },
});

export default ListSectionHeader;
