import { type RefObject, useEffect } from 'react';
import { Keyboard, Platform, type ScrollView, TextInput } from 'react-native';
import { spacing } from '../../theme';

function revealFocusedInput(scrollView: ScrollView | null): void {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const inputBottom = input.getBoundingClientRect().bottom + spacing.lg;
  const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
  }
}

/** Scrolls the focused input into the viewport that the keyboard has shortened. Android does this natively. */
export function useFocusedInputScroll(
  scrollView: RefObject<ScrollView | null>,
): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollView.current),
    );
    return () => subscription.remove();
  }, [scrollView]);
}
