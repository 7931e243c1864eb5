import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { commonStyles, spacing } from '../../theme';
import { useScrollProps } from './useScrollProps';

type Props = ScrollViewProps & { ref?: Ref<ScrollView>; isNarrow?: boolean };

const ScreenScrollView = ({
  isNarrow = false,
  contentContainerStyle,
  ...scrollViewProps
}: Props) => {
  const scrollProps = useScrollProps();

  return (
    <ScrollView
      {...scrollProps}
      {...scrollViewProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
        isNarrow && commonStyles.narrowColumn,
        contentContainerStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default ScreenScrollView;
