const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 2 * 60_000];
const STEADY_RETRY_DELAY_MS = 10 * 60_000;

/** An item shows as failed from this attempt count. Automatic retries continue. */
export const FAILED_ATTEMPT_COUNT = 5;

/** Applies while offline, because the phone does not always report that the network is back. */
export const OFFLINE_RETRY_DELAY_MS = 30_000;

/** Returns the delay in milliseconds after `attemptCount` failed attempts. */
export function getRetryDelay(attemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? STEADY_RETRY_DELAY_MS;
}
