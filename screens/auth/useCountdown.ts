import { useEffect, useState } from 'react';

type Countdown = { remainingSeconds: number; restart: () => void };

/** Counts down from mount by the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restart(): void {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restart };
}
