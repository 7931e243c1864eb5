import {
  act,
  configure,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import type { FakeServices } from '../../dev/fakes/createFakeServices';

configure({ asyncUtilTimeout: 20_000 });

// The app syncs with a real server in the background, so its updates arrive outside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  portraitTablet: { width: 820, height: 1180 },
};
type WindowSize = keyof typeof WINDOW_SIZES;

export function setWindowSize(size: WindowSize): void {
  const metrics = { ...WINDOW_SIZES[size], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

export async function renderApp(
  device: FakeServices,
  size: WindowSize = 'phone',
): Promise<void> {
  setWindowSize(size);
  const initialMetrics = {
    frame: { x: 0, y: 0, ...WINDOW_SIZES[size] },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  await renderAsync(
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <App services={device} />
    </SafeAreaProvider>,
  );
}

/** Closes the running app and opens it on `device`, which may be the same device or another. */
export async function restartApp(
  device: FakeServices,
  size?: WindowSize,
): Promise<void> {
  await screen.unmountAsync();
  await renderApp(device, size);
}

export async function setOnline(
  device: FakeServices,
  isOnline: boolean,
): Promise<void> {
  await act(async () => device.network.setOnline(isOnline));
}
