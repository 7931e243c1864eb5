import { PUSH_CLOSE_CODES, PUSH_HEARTBEAT_INTERVAL_MS } from '@trivet/domain';
import { createFakeNetwork } from '../../../dev/fakes/createFakeNetwork';
import { createWebSocketGateway } from './createWebSocketGateway';
import { SILENCE_TIMEOUT_MS } from './openPushConnection';

const MAX_FIRST_RETRY_DELAY_MS = 2000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startGateway(submitRegistration = jest.fn(async () => 'token')) {
  const sockets = [];
  const messages = [];
  const network = createFakeNetwork(jest.fn());
  const gateway = createWebSocketGateway({
    apiUrl: 'https://api.trivet.example',
    connectivity: network.connectivity,
    openSocket(url, accessToken) {
      sockets.push({ url, accessToken, close: jest.fn() });
      return sockets.at(-1);
    },
  });
  gateway.onMessage(message => messages.push(message));
  const unregister = gateway.register('device', submitRegistration);
  await jest.advanceTimersByTimeAsync(0);
  return { sockets, messages, network, unregister };
}

it('opens a secure socket whose URL holds no token', async () => {
  const { sockets } = await startGateway();

  expect(sockets).toMatchObject([
    { url: 'wss://api.trivet.example/push', accessToken: 'token' },
  ]);
});

it('delivers known messages and ignores others', async () => {
  const { sockets, messages } = await startGateway();

  for (const data of ['<html>', '{"type":"unknown"}', '{"type":"ready"}']) {
    sockets[0].onmessage({ data });
  }

  expect(messages).toEqual([{ type: 'ready' }]);
});

it('keeps a connection that receives heartbeats', async () => {
  const { sockets } = await startGateway();

  for (let index = 0; index < 5; index += 1) {
    await jest.advanceTimersByTimeAsync(PUSH_HEARTBEAT_INTERVAL_MS);
    sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  }

  expect(sockets).toHaveLength(1);
});

it('replaces a connection that receives no heartbeat', async () => {
  const { sockets } = await startGateway();

  await jest.advanceTimersByTimeAsync(
    SILENCE_TIMEOUT_MS + MAX_FIRST_RETRY_DELAY_MS,
  );

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('reconnects at once with a new token after the token expires', async () => {
  const { sockets } = await startGateway(
    jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second'),
  );

  sockets[0].onclose({ code: PUSH_CLOSE_CODES.tokenExpired });
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[1].accessToken).toBe('second');
});

it('backs off while registration fails', async () => {
  const submitRegistration = jest.fn().mockRejectedValue(new Error('timeout'));
  await startGateway(submitRegistration);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(submitRegistration).toHaveBeenCalledTimes(5);
});

it('reconnects without waiting when connectivity returns', async () => {
  const { sockets, network } = await startGateway();
  sockets[0].onclose({ code: 1006 });

  network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});

it('closes the socket and does not reconnect after unregistering', async () => {
  const { sockets, unregister } = await startGateway();

  unregister();
  sockets[0].onclose({ code: 1000 });

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
