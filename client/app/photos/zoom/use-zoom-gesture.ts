import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampOffset,
  getMaxOffset,
  scaleZoom,
  type Size,
  type Zoom,
} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Keeps two quick swipes from counting as a double tap. */
const DOUBLE_TAP_MAX_DISTANCE = 40;

export interface ZoomOptions {
  photo: Size;
  page: Size;
  /** While it is set, a drag moves the photo, and the pager must not scroll. */
  isZooming: boolean;
  onZoomingChange: (isZooming: boolean) => void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch, double tap and drag, all on the UI thread. */
export function useZoomGesture({
  photo,
  page,
  isZooming,
  onZoomingChange,
}: ZoomOptions): ZoomGesture {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hasTwoTouches = useSharedValue(false);

  // The second touch already counts, or the pager could take over before the pinch activates.
  useAnimatedReaction(
    () => hasTwoTouches.get() || scale.get() > 1,
    (isActive, wasActive) => {
      if (isActive !== Boolean(wasActive))
        scheduleOnRN(onZoomingChange, isActive);
    },
  );

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  }

  function setZoom(zoom: Zoom): void {
    'worklet';
    const { x, y } = clampOffset(zoom, photo, page);
    scale.set(zoom.scale);
    offsetX.set(x);
    offsetY.set(y);
  }

  const pinch = Gesture.Pinch()
    .onTouchesDown((event) => hasTwoTouches.set(event.numberOfTouches > 1))
    .onTouchesUp(() => hasTwoTouches.set(false))
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom(
        scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, page),
      ),
    )
    .onFinalize(() => hasTwoTouches.set(false));

  const pan = Gesture.Pan()
    .enabled(isZooming)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const zoom = getZoom();
      setZoom({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY });
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y } = getMaxOffset(scale.get(), photo, page);
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-x, x] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-y, y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onEnd((event) => {
      const factor = scale.get() > 1 ? 0 : DOUBLE_TAP_SCALE;
      const zoom = scaleZoom(getZoom(), factor, event, page);
      const { x, y } = clampOffset(zoom, photo, page);
      scale.set(withTiming(zoom.scale));
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
  };
}
