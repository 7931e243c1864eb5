import { type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { commonStyles, spacing } from '../../theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useScrollProps } from './useScrollProps';

type Props = ScrollViewProps & {
  ref?: RefObject<ScrollView | null>;
  isNarrow?: boolean;
};

const ScreenScrollView = ({
  ref,
  isNarrow = false,
  contentContainerStyle,
  ...scrollViewProps
}: Props) => {
  const scrollProps = useScrollProps();
  const defaultRef = useRef<ScrollView>(null);
  const scrollView = ref ?? defaultRef;
  useFocusedInputScroll(scrollView);

  return (
    <ScrollView
      {...scrollProps}
      {...scrollViewProps}
      ref={scrollView}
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
