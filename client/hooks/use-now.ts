import { MS_PER_MINUTE, toWallClock } from '@dayline/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCurrentShop } from './use-current-shop';
import { useRuntime } from './use-runtime';

export interface Now {
  nowMs: number;
  /** The date in the shop's timezone. */
  today: string;
  /** The wall-clock time in the shop's timezone. */
  minuteOfDay: number;
}

/** Updates on each full minute and when the app returns to the foreground. */
export function useNowMs(): number {
  const { clock } = useRuntime();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const updateNow = (): void => setNowMs(clock.getNowMs());
    const timer = setTimeout(
      updateNow,
      MS_PER_MINUTE - (nowMs % MS_PER_MINUTE),
    );
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, nowMs]);

  return nowMs;
}

/** `useNowMs` in the open shop's timezone. */
export function useNow(): Now {
  const { shop } = useCurrentShop();
  const nowMs = useNowMs();
  const { date, minuteOfDay } = toWallClock(nowMs, shop.timezone);
  return { nowMs, today: date, minuteOfDay };
}
