import { MINUTE_MS } from '@farhop/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, updated every `intervalMs` and whenever the app returns to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
