import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { iconFontAssets } from '@/components/display/icon';
import { ActionMenuProvider } from '@/components/sheets/use-action-menu';
import { useLiveConnection } from '@/hooks/use-live-connection';
import { useRefetchTriggers } from '@/hooks/use-refetch-triggers';
import { RuntimeContext } from '@/hooks/use-runtime';
import { NavigationRoot } from '@/navigation/navigation-root';
import type { AppDependencies } from '@/services/dependencies';
import { createRuntime, restoreRuntime } from '@/services/runtime';
import { fontAssets } from '@/theme';
import { ErrorBoundary } from './crash/error-boundary';

// The splash screen stays until NavigationRoot has rendered the first screen.
void preventAutoHideAsync();

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactNode {
  const [runtime] = useState(() => createRuntime(dependencies));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...iconFontAssets,
  });

  useRefetchTriggers(runtime.network);
  useLiveConnection(runtime);
  useEffect(() => {
    void restoreRuntime(runtime).then(() => setIsRestored(true));
  }, [runtime]);

  const areFontsSettled = areFontsLoaded || fontError !== null;
  if (!isRestored || !areFontsSettled) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ActionMenuProvider>
              <ErrorBoundary>
                <NavigationRoot />
              </ErrorBoundary>
            </ActionMenuProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
