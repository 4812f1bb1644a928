import { useEffect } from 'react';

/** Downloads the time step's code at the visitor's first touch or mouse movement, so that Book opens it at once. */
export function useBookingPrefetch(): void {
  useEffect(() => {
    addEventListener('pointerover', prefetchTimeStep, { once: true });
    return () => removeEventListener('pointerover', prefetchTimeStep);
  }, []);
}

function prefetchTimeStep(): void {
  // Browsers cache a failed import, and the route reports it when the step opens.
  if (navigator.onLine) import('@/pages/booking/time-step').catch(() => null);
}
