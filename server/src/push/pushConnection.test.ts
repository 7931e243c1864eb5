import { PUSH_CLOSE_CODES, PUSH_HEARTBEAT_INTERVAL_MS } from '@trivet/domain';
import { EventEmitter } from 'node:events';
import { startHeartbeat } from './pushConnection';

jest.useFakeTimers();

function startSocket({ isTokenValid = true, isResponsive = true } = {}) {
  const socket = Object.assign(new EventEmitter(), {
    ping: () => isResponsive && socket.emit('pong'),
    send: jest.fn(),
    close: jest.fn(),
    terminate: jest.fn(),
  });
  startHeartbeat(socket, () => isTokenValid);
  return socket;
}

function advanceHeartbeats(intervalCount: number) {
  return jest.advanceTimersByTimeAsync(
    intervalCount * PUSH_HEARTBEAT_INTERVAL_MS,
  );
}

describe('startHeartbeat', () => {
  it('sends a heartbeat each interval to a client that sends pongs', async () => {
    const socket = startSocket();

    await advanceHeartbeats(3);

    expect(socket.send).toHaveBeenCalledTimes(3);
    expect(socket.terminate).not.toHaveBeenCalled();
  });

  it('terminates a client that sends no pong', async () => {
    const socket = startSocket({ isResponsive: false });

    await advanceHeartbeats(2);

    expect(socket.terminate).toHaveBeenCalled();
  });

  it('closes the socket once its access token has expired', async () => {
    const socket = startSocket({ isTokenValid: false });

    await advanceHeartbeats(1);

    expect(socket.close).toHaveBeenCalledWith(PUSH_CLOSE_CODES.tokenExpired);
  });
});
