import { useEffect, useState } from 'react';

const secondsUntil = (moment: number) =>
  Math.max(0, Math.ceil((moment - Date.now()) / 1000));

/** Only for show: the run begins at `goesAt` whether or not this timer runs. */
export function useSecondsUntil(goesAt: number): number {
  const [seconds, setSeconds] = useState(() => secondsUntil(goesAt));
  const isCounting = seconds > 0;
  useEffect(() => {
    if (!isCounting) return;
    const timer = setInterval(() => setSeconds(secondsUntil(goesAt)), 100);
    return () => clearInterval(timer);
  }, [goesAt, isCounting]);
  return seconds;
}
