import { useEffect, useState } from 'react';
import {
  Gesture,
  type NativeGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScrollAxis } from '../use-scroll-axis';

/** The first direction to pass this distance decides between a swipe and a vertical scroll. */
const ACTIVATION_DISTANCE = 12;
/** The part of the viewport that a swipe must cover, counting where its speed would carry it. */
const MIN_SWIPE_FRACTION = 0.35;
const PROJECTION_SECONDS = 0.15;
/** A scroll offset can be fractional. */
const EDGE_TOLERANCE = 1;
const SLIDE_OUT = { duration: 110 };
const SLIDE_IN = { duration: 200 };

export type SwipeStep = -1 | 1;

interface Swipe {
  swipeGesture: PanGesture;
  /** For the columns' scroll view, which would otherwise cancel the swipe. */
  scrollGesture: NativeGesture;
  /** How far the columns are from their place. */
  slideX: SharedValue<number>;
}

/** A swipe to the previous or next period. Where the columns scroll, it must start at that end of the scroll. */
export function useSwipe(
  { offset, maxOffset, viewportLength }: ScrollAxis,
  onSwipe: (step: SwipeStep) => void,
): Swipe {
  const slideX = useSharedValue(0);
  const startOffset = useSharedValue(0);
  /** Null while the gesture only scrolls the columns. */
  const activeStep = useSharedValue<SwipeStep | null>(null);
  const [lastSwipe, setLastSwipe] = useState<{ step: SwipeStep } | null>(null);

  // In an effect, so that what slides in is already the new period.
  useEffect(() => {
    if (!lastSwipe) return;
    slideX.set((lastSwipe.step * viewportLength) / 2);
    slideX.set(withTiming(0, SLIDE_IN));
  }, [lastSwipe, slideX, viewportLength]);

  function finishSwipe(step: SwipeStep): void {
    onSwipe(step);
    setLastSwipe({ step });
  }

  const scrollGesture = Gesture.Native().shouldCancelWhenOutside(false);
  const swipeGesture = Gesture.Pan()
    .withTestId('timeline-swipe')
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .simultaneousWithExternalGesture(scrollGesture)
    .onBegin(() => startOffset.set(offset.get()))
    .onUpdate(({ translationX }) => {
      const step = translationX < 0 ? 1 : -1;
      const remainingScroll =
        step === 1 ? maxOffset - startOffset.get() : startOffset.get();
      // A move back the other way scrolls the columns, and then it is no swipe.
      const hasScrolled =
        Math.abs(offset.get() - startOffset.get()) > EDGE_TOLERANCE;
      const isSwipe = remainingScroll <= EDGE_TOLERANCE && !hasScrolled;
      activeStep.set(isSwipe ? step : null);
      slideX.set(isSwipe ? translationX : 0);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = activeStep.get();
      activeStep.set(null);
      if (step === null) return;
      const distance = -step * (translationX + velocityX * PROJECTION_SECONDS);
      if (!isCompleted || distance < viewportLength * MIN_SWIPE_FRACTION) {
        slideX.set(withTiming(0, SLIDE_IN));
        return;
      }
      // The callback runs even if the next swipe interrupts the slide, so that none is lost.
      slideX.set(
        withTiming(-step * viewportLength, SLIDE_OUT, () =>
          scheduleOnRN(finishSwipe, step),
        ),
      );
    });

  return { swipeGesture, scrollGesture, slideX };
}
