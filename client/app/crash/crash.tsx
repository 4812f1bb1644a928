import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { useRuntime } from '@/hooks/use-runtime';
import { useSession } from '@/hooks/use-session';
import { useStyles } from './crash-styles';

/** Renders outside the navigator and the shop's providers, so it cannot use `Screen`. */
export function CrashScreen({ onReset }: { onReset: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { queryClient } = useRuntime();
  const { shopId, selectShop } = useSession();

  // The error may have come before the navigator hid the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  function restartApp(): void {
    // Cached data may be what caused the error.
    queryClient.clear();
    onReset();
  }

  function openShopPicker(): void {
    selectShop(null);
    restartApp();
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="Something went wrong"
          message="Dayline couldn't show this screen. Everything you've saved is safe."
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Try again" onPress={restartApp} />
        {shopId !== null && (
          <Button
            variant="outline"
            label="Go to your shops"
            onPress={openShopPicker}
          />
        )}
      </View>
    </View>
  );
}
