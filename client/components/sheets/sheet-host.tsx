import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SheetContext } from '@/hooks/use-sheet';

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
          {element}
        </SheetContext>
      </View>
    );
  });
}
