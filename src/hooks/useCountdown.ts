import { useEffect, useState } from 'react';

import { clampNumber } from '../utils/clamp';

/** Returns the remaining seconds. It reads the clock, because timers pause in the background. */
export function useCountdown(startTime: number, durationSeconds: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return clampNumber(Math.ceil(durationSeconds - (now - startTime) / 1000), 0, durationSeconds);
}
