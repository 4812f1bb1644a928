import { useEffect } from 'react';

/** Downloads the time step's code at the visitor's first touch or mouse movement, so that Book opens it at once. */
export function useBookingPrefetch(): void {
  useEffect(() => {
    addEventListener('pointerover', prefetchTimeStep, { once: true });
    return () => removeEventListener('pointerover', prefetchTimeStep);
  }, []);
}

function prefetchTimeStep(): void {
  // A browser may cache a failed import until a reload. The step's route reports a failure.
  if (navigator.onLine) import('@/pages/booking/time-step').catch(() => null);
}
