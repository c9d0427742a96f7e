import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** The time in epoch milliseconds. Timers pause in the background, so it also updates on return. */
export function useNow(): number {
  const { device } = useServices();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    function updateNow() {
      setNowMs(Date.now());
    }
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = device.subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);

  return nowMs;
}
