import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { connectivityChanged, syncSlice } from './syncSlice';
import { useIsUploadDelayed } from './useIsUploadDelayed';

function renderQueuedUpload() {
  const store = configureStore({ reducer: { sync: syncSlice.reducer } });
  const hook = renderHook(useIsUploadDelayed, {
    initialProps: true,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  function setOnline(isOnline: boolean) {
    act(() => {
      store.dispatch(connectivityChanged(isOnline));
    });
  }
  return { ...hook, setOnline };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [4999, false],
  [5000, true],
])('after %d ms online returns %p', (elapsedMs, expected) => {
  const { result } = renderQueuedUpload();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});

it('returns true at once when offline', () => {
  const { result, setOnline } = renderQueuedUpload();

  setOnline(false);

  expect(result.current).toBe(true);
});

it('stays true while the backlog uploads after reconnecting', () => {
  const { result, setOnline } = renderQueuedUpload();
  setOnline(false);

  setOnline(true);

  expect(result.current).toBe(true);
});

it('returns false for the next upload after a slow one', () => {
  const { result, rerender } = renderQueuedUpload();
  act(() => jest.advanceTimersByTime(5000));

  rerender(false);
  rerender(true);

  expect(result.current).toBe(false);
});
