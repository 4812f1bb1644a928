import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useSheet } from '@/hooks/use-sheet';

/** Makes Android's back call `onBack` instead of leaving the screen. An open sheet still closes first. */
export function useHardwareBack(onBack: () => void): void {
  const { isCovered } = useSheet();
  useEffect(() => {
    if (isCovered) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isCovered, onBack]);
}
