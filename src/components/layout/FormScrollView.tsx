import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useReducedMotion } from '../../theme';
import { FieldErrorContext } from '../form/FieldErrorContext';
import ScreenScrollView from './ScreenScrollView';

type Props = {
  submitCount: number;
  isNarrow?: boolean;
  children: ReactNode;
};

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** Centres the topmost field error in the viewport after each submit. */
const FormScrollView = ({ submitCount, isNarrow, children }: Props) => {
  const isMotionReduced = useReducedMotion();
  const [errorViews] = useState(() => new Set<View>());
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const content = contentView.current;
    if (!content || errorViews.size === 0) {
      return;
    }
    Promise.all([...errorViews].map(view => measureTop(view, content))).then(
      tops =>
        scrollView.current?.scrollTo({
          y: Math.max(Math.min(...tops) - viewportHeight.current / 2, 0),
          animated: !isMotionReduced,
        }),
    );
  }, [submitCount, errorViews, isMotionReduced]);

  return (
    <ScreenScrollView
      ref={scrollView}
      isNarrow={isNarrow}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentView} collapsable={false} style={styles.content}>
        <FieldErrorContext value={errorViews}>{children}</FieldErrorContext>
      </View>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});

export default FormScrollView;
