import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/sheets/sheet-host';
import { TargetOpener } from './target-opener';

/**
 * Each screen has its own gesture root and safe area, because a modal screen on
 * iOS lies outside the app's root view and starts below the status bar.
 */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <SheetHost>
          {children}
          <TargetOpener />
        </SheetHost>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
