import { useEffect, useState } from 'react';

/** Returns the whole seconds that remain, and a function that starts a new countdown. */
export function useCountdown(): [remainingSeconds: number, start: (seconds: number) => void] {
  const [endsAt, setEndsAt] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Timers pause while the user reads their mail in another app; the clock does not.
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(interval);
  }, [endsAt, isRunning]);

  function start(seconds: number): void {
    setEndsAt(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, start];
}
