import { getRetryDelay } from './retry';

it.each([
  [1, 5_000],
  [2, 30_000],
  [3, 120_000],
  [4, 600_000],
  [50, 600_000],
])('after %i attempts waits %i ms', (attemptCount, expectedDelayMs) => {
  expect(getRetryDelay(attemptCount)).toBe(expectedDelayMs);
});
