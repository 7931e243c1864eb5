import { waitUntil } from '../../../__tests__/support/waitUntil';
import { createCoalescingQueue } from './createCoalescingQueue';

describe('createCoalescingQueue', () => {
  it('processes each key of a burst once', async () => {
    const processKey = jest.fn();
    const queue = createCoalescingQueue(processKey, jest.fn());

    ['a', 'b', 'a', 'a'].forEach(queue.addKey);
    await queue.stop();

    expect(processKey.mock.calls).toEqual([['a'], ['b']]);
  });

  it('retries a failed key after the others', async () => {
    const processKey = jest.fn().mockRejectedValueOnce(new Error('timeout'));
    const queue = createCoalescingQueue(processKey, jest.fn());

    ['a', 'b'].forEach(queue.addKey);
    await waitUntil(() => processKey.mock.calls.length > 2);

    expect(processKey.mock.calls).toEqual([['a'], ['b'], ['a']]);
  });
});
