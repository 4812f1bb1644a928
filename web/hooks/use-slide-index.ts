import { useState, type UIEvent } from 'react';

interface SlideIndex {
  slideIndex: number;
  /** The `onScroll` handler of the track. */
  updateSlideIndex: (event: UIEvent) => void;
}

/** Follows a horizontally scrolling track whose slides are each as wide as the track. */
export function useSlideIndex(initialIndex: number): SlideIndex {
  const [slideIndex, setSlideIndex] = useState(initialIndex);
  return {
    slideIndex,
    updateSlideIndex: ({ currentTarget: track }) =>
      setSlideIndex(Math.round(track.scrollLeft / track.clientWidth)),
  };
}
