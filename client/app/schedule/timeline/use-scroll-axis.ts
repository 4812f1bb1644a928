import { useMemo } from 'react';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type default as Animated,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

/** One of the timeline's two scroll views, as worklets see it. */
export interface ScrollAxis {
  viewRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  maxOffset: number;
  viewportLength: number;
}

interface ScrollAxisOptions {
  direction: 'x' | 'y';
  contentLength: number;
  viewportLength: number;
}

/** Returns the axis, and the props that tie it to a scroll view. */
export function useScrollAxis({
  direction,
  contentLength,
  viewportLength,
}: ScrollAxisOptions): [
  ScrollAxis,
  { ref: ScrollAxis['viewRef']; onScroll: ScrollHandlerProcessed },
] {
  const viewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => {
    offset.set(event.contentOffset[direction]);
  });
  const maxOffset = Math.max(0, contentLength - viewportLength);
  const axis = useMemo(
    () => ({ viewRef, offset, maxOffset, viewportLength }),
    [viewRef, offset, maxOffset, viewportLength],
  );
  return [axis, { ref: viewRef, onScroll }];
}
