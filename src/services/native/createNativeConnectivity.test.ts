import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './createNativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));

function subscribeToConnectivity() {
  const connectivity = createNativeConnectivity('https://api.example.com');
  const states: boolean[] = [];
  const unsubscribe = connectivity.onChange(isOnline => states.push(isOnline));
  const [configuration] = (NetInfo.configure as jest.Mock).mock.lastCall;
  const [handleState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
  const emitState = (isConnected, isInternetReachable) =>
    handleState({ isConnected, isInternetReachable });
  return { connectivity, states, unsubscribe, configuration, emitState };
}

it("probes the API's health route on both platforms", () => {
  expect(subscribeToConnectivity().configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it.each([
  [true, true, [true]],
  [true, false, [false]],
  [false, null, [false]],
  [true, null, []],
  [true, undefined, []],
  [null, null, []],
])(
  'maps isConnected %p and isInternetReachable %p to %p',
  (isConnected, isReachable, expected) => {
    const { states, emitState } = subscribeToConnectivity();

    emitState(isConnected, isReachable);

    expect(states).toEqual(expected);
  },
);

it('does not repeat an unchanged state', () => {
  const { states, emitState } = subscribeToConnectivity();
  emitState(true, true);

  emitState(true, true);

  expect(states).toEqual([true]);
});

it("reports online when the API responds although Android's own probe failed", async () => {
  const { states, emitState, configuration } = subscribeToConnectivity();
  emitState(true, false);

  await configuration.reachabilityTest({ status: 204 });

  expect(states).toEqual([false, true]);
});

it('reports offline when a captive portal responds to the probe', async () => {
  const { states, configuration } = subscribeToConnectivity();

  await configuration.reachabilityTest({ status: 200 });

  expect(states).toEqual([false]);
});

it('gives a later subscriber the current state', () => {
  const { connectivity, emitState } = subscribeToConnectivity();
  emitState(false, false);
  const listener = jest.fn();

  connectivity.onChange(listener);

  expect(listener).toHaveBeenCalledWith(false);
});

it('stops reporting after unsubscribing', () => {
  const { states, emitState, unsubscribe } = subscribeToConnectivity();
  unsubscribe();

  emitState(true, true);

  expect(states).toEqual([]);
});
