import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/sheets/sheet-host';

/** Each screen measures its own safe area, because a modal screen on iOS starts below the status bar. */
export function renderScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <SafeAreaProvider>
      <SheetHost>{children}</SheetHost>
    </SafeAreaProvider>
  );
}
