import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time in epoch milliseconds, updated every minute and on an app state change. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNowMs(Date.now());
    const interval = setInterval(updateNow, TICK_INTERVAL_MS);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return nowMs;
}
