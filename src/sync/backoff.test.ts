import { getRetryDelayMs } from './backoff';

it.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [5, 16_000, 32_000],
  [6, 30_000, 60_000],
  [5000, 30_000, 60_000],
])(
  'after %d failures waits between %d and %d ms',
  (failureCount, minDelayMs, maxDelayMs) => {
    expect([
      getRetryDelayMs(failureCount, 0),
      getRetryDelayMs(failureCount, 1),
    ]).toEqual([minDelayMs, maxDelayMs]);
  },
);
