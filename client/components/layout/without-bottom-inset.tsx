import type { ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Wraps content that a footer or the tab bar already keeps clear of the home bar. */
export function WithoutBottomInset({
  children,
  isEnabled = true,
}: {
  children: ReactNode;
  isEnabled?: boolean;
}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext
      value={isEnabled ? { ...insets, bottom: 0 } : insets}
    >
      {children}
    </SafeAreaInsetsContext>
  );
}
