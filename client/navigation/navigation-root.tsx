import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useDeviceSync } from '@/hooks/data/push';
import { useRuntime } from '@/hooks/use-runtime';
import { useColors } from '@/theme';
import { CurrentShopProvider } from './current-shop-provider';
import { RootNavigator } from './root-navigator';
import { useIncomingTargets } from './use-incoming-targets';

export function NavigationRoot(): ReactNode {
  const { queryClient } = useRuntime();
  const colors = useColors();
  const theme: Theme = {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.heading,
      border: colors.border,
      notification: colors.alert,
    },
  };

  useDeviceSync();
  useIncomingTargets();

  // Tabs and covered screens stay mounted, so returning to one would not refetch by itself.
  function refetchStaleQueries(): void {
    void queryClient.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  return (
    <CurrentShopProvider>
      <NavigationContainer
        theme={theme}
        onReady={hideSplashScreen}
        onStateChange={refetchStaleQueries}
      >
        <RootNavigator />
      </NavigationContainer>
    </CurrentShopProvider>
  );
}
