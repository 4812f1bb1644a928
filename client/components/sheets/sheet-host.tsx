import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { SheetContext } from '@/hooks/use-sheet';

interface OpenSheet {
  key: number;
  element: ReactElement;
}

let nextSheetKey = 0;

/**
 * Draws sheets over one screen of the stack. They are plain views rather than
 * `Modal`s, because iOS drops a presentation that starts during a dismissal,
 * as when a sheet's button closes or opens a modal screen.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const hasSheet = sheets.length > 0;

  function openSheet(element: ReactElement): void {
    Keyboard.dismiss();
    const sheet = { key: nextSheetKey++, element };
    setSheets((openSheets) => [...openSheets, sheet]);
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setSheets((openSheets) => openSheets.slice(0, -1));
  }

  useEffect(() => {
    if (!hasSheet || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [hasSheet]);

  const layers = [{ key: 'screen', element: children }, ...sheets];
  return layers.map(({ key, element }, index) => {
    const isCovered = index < layers.length - 1;
    return (
      <View
        key={key}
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
