import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/use-runtime';

const MS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useRuntime();
  const [startMs, setStartMs] = useState(() => clock.getNowMs());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.round((nowMs - startMs) / MS_PER_SECOND);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(clock.getNowMs()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown(): void {
    const restartMs = clock.getNowMs();
    setStartMs(restartMs);
    setNowMs(restartMs);
  }

  return { remainingSeconds, restartCountdown };
}
