import { useEffect, useState, type RefObject } from 'react';

const VIEWPORT_MARGIN = '300px';

/** Becomes true when the element first comes within `VIEWPORT_MARGIN` of the viewport. */
export function useHasNearedViewport(
  elementRef: RefObject<Element | null>,
): boolean {
  const [hasNeared, setHasNeared] = useState(false);
  useEffect(() => {
    if (hasNeared || !elementRef.current) return;
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.some((entry) => entry.isIntersecting)) setHasNeared(true);
      },
      { rootMargin: VIEWPORT_MARGIN },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef, hasNeared]);
  return hasNeared;
}
