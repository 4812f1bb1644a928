import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsTopmost } from '@/hooks/use-sheet';

/** Makes Android's back call `onBack` instead of leaving the screen, while the caller is topmost. */
export function useHardwareBack(onBack: () => void): void {
  const isTopmost = useIsTopmost();
  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTopmost, onBack]);
}
