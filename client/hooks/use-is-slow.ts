import { useEffect, useState } from 'react';

const SLOW_REQUEST_MS = 3000;

/** Tells whether `isFetching` has lasted so long that the server may not be answering. */
export function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);

  return isSlow;
}
