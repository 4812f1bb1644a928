import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  StaleDataBanner,
  type QueryFreshness,
} from '../feedback/stale-data-banner';
import { ToastHost } from '../feedback/toast-host';
import { useStyles } from './screen-styles';
import { WithoutBottomInset } from './without-bottom-inset';

interface ScreenProps {
  /** A `StackHeader` or a `TabHeader`. */
  header: ReactNode;
  /** Pinned under the content, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** The query whose data the screen shows, for the banner. */
  query?: QueryFreshness;
  children: ReactNode;
}

/** The frame of every screen: header, stale data banner, content, toast and footer. */
export function Screen({
  header,
  footer,
  query,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const keyboardOffset = { opened: insets.bottom };

  return (
    <View style={styles.screen}>
      {header}
      <StaleDataBanner query={query} />
      <View style={styles.content}>
        <WithoutBottomInset isEnabled={hasFooter}>
          {children}
        </WithoutBottomInset>
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.toastAnchor, !hasFooter && { bottom: insets.bottom }]}
        >
          <ToastHost />
        </KeyboardStickyView>
      </View>
      {hasFooter && (
        <KeyboardStickyView
          offset={keyboardOffset}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
