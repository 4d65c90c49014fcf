import {useCallback, useEffect, useState} from 'react';

const MS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restart(seconds: number): void;
}

/** Counts towards a deadline, because timers pause while the user is in their mail app. */
export function useCountdown(initialSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * MS_PER_SECOND,
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      const seconds = Math.round((deadline - Date.now()) / MS_PER_SECOND);
      setRemainingSeconds(Math.max(seconds, 0));
    }, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  const restart = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * MS_PER_SECOND);
    setRemainingSeconds(seconds);
  }, []);

  return {remainingSeconds, restart};
}
