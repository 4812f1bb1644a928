import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
} from 'react-native-reanimated';
import { SheetContext } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './sheet-host-styles';

interface Layer {
  /** Greater for a later layer. */
  id: number;
  element: ReactNode;
}

const SCREEN_LAYER_ID = 0;

let nextLayerId = SCREEN_LAYER_ID + 1;

/**
 * Draws sheets over one screen of the stack. They are plain views rather than
 * `Modal`s, because iOS drops a presentation that starts during a dismissal,
 * as when a sheet's button closes or opens a modal screen.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<Layer[]>([]);
  const navigation = useStackNavigation();
  const hasSheet = sheets.length > 0;

  // On iOS, a drag on a sheet or a zoomed photo would dismiss the screen under it.
  useEffect(() => {
    if (!hasSheet) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasSheet, navigation]);

  function openSheet(element: ReactElement): void {
    Keyboard.dismiss();
    const sheet = { id: nextLayerId++, element };
    setSheets((openSheets) => [...openSheets, sheet]);
  }

  function closeSheetsFrom(layerId: number): void {
    Keyboard.dismiss();
    setSheets((openSheets) => openSheets.filter(({ id }) => id < layerId));
  }

  const layers = [{ id: SCREEN_LAYER_ID, element: children }, ...sheets];
  return layers.map(({ id, element }, index) => {
    const isCovered = index < layers.length - 1;
    const closeSheet = (): void => closeSheetsFrom(id);
    return (
      <View
        key={id}
        aria-hidden={isCovered}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <SheetContext value={{ openSheet, closeSheet, isCovered }}>
          {id === SCREEN_LAYER_ID ? (
            element
          ) : (
            <SheetTransition>{element}</SheetTransition>
          )}
        </SheetContext>
      </View>
    );
  });
}

/** Outside `Sheet`, so that it does not play again when one sheet replaces another, as after a `LoadingSheet`. */
function SheetTransition({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim} />
      {/* A layout animation restores the size that it started with, and the panel's follows the keyboard. */}
      <Animated.View
        entering={SlideInDown}
        exiting={SlideOutDown}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </>
  );
}
