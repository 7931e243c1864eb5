import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import KeyboardPaddingView from './KeyboardPaddingView';

function renderWithOpenKeyboard(props = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenY: 500 });
  render(<KeyboardPaddingView {...props} />);
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { y: 0, height: 800 } },
  });
}

it('avoids an Android keyboard that was open before it mounted', () => {
  renderWithOpenKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

it('adds keyboardVerticalOffset to the padding', () => {
  renderWithOpenKeyboard({ keyboardVerticalOffset: -24 });

  expect(screen.root).toHaveStyle({ paddingBottom: 276 });
});

it('removes the padding when the keyboard hides', () => {
  renderWithOpenKeyboard();

  Keyboard.metrics.mockReturnValue(undefined);
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
