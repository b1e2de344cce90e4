import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  secondsLeft: number;
  start: (seconds: number) => void;
}

export function useCountdown(initialSeconds = 0): Countdown {
  // Timers stop while the user fetches a code from another app, so each tick compares with the clock.
  const [endsAt, setEndsAt] = useState(() => Date.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.ceil((endsAt - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function start(seconds: number): void {
    setEndsAt(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, start };
}
