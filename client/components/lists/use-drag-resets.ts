import { useRef } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

interface DragResets {
  /** The list's `onAnimValInit`. */
  setDragValues: (values: DragValues) => void;
  /** A swipe that missed the handles leaves a translation, by which the next dragged row would jump. */
  resetTranslation: () => void;
  /** A row dropped at its own index stays active, and would next jump by the distance scrolled since. */
  resetActiveIndex: () => void;
  /** A flick that starts on a handle can become a scroll, after which no touch event ends the drag. */
  resetTouch: () => void;
}

/** Clears the state that react-native-draggable-flatlist 4.0.3 keeps after a gesture that moves no row. */
export function useDragResets(): DragResets {
  const valuesRef = useRef<DragValues>(null);
  return {
    setDragValues(values) {
      valuesRef.current = values;
    },
    resetTranslation: () => valuesRef.current?.touchTranslate.set(0),
    resetActiveIndex: () => valuesRef.current?.activeIndexAnim.set(-1),
    resetTouch: () => valuesRef.current?.isTouchActiveNative.set(false),
  };
}
