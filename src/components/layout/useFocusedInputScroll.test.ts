import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Returns the `scrollTo` mock of a viewport that ends at 400 and is scrolled by 50. */
function showKeyboard({ inputBottom, isDescendant = true }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    getBoundingClientRect: () => ({ bottom: inputBottom }),
  });
  const scrollView = {
    scrollTo: jest.fn(),
    getNativeScrollRef: () => ({
      scrollTop: 50,
      contains: () => isDescendant,
      getBoundingClientRect: () => ({ bottom: 400 }),
    }),
  };
  renderHook(() => useFocusedInputScroll({ current: scrollView }));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

it('scrolls an input below the viewport into view, with a margin', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 166 });
});

it('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

it("does not scroll for another pane's input", () => {
  expect(
    showKeyboard({ inputBottom: 500, isDescendant: false }),
  ).not.toHaveBeenCalled();
});
