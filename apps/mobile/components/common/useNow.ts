import { useEffect, useState } from 'react';

import { useServices } from '../app/runtimeContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, refreshed each minute and on a return to the foreground. */
export function useNow(): number {
  const services = useServices();
  const [now, setNow] = useState(() => services.getTime());

  useEffect(() => {
    const refreshTime = (): void => setNow(services.getTime());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = services.addForegroundListener(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services]);

  return now;
}
