import { toWallClock } from '@dayline/core';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

interface Now {
  nowMs: number;
  today: string;
  minuteOfDay: number;
}

/** The current time on the wall clock of `timezone`. */
export function useNow(timezone: string): Now {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const { date: today, minuteOfDay } = toWallClock(nowMs, timezone);
  return { nowMs, today, minuteOfDay };
}
