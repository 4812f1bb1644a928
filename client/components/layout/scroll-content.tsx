import { createContext, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { useRefreshControl } from '../feedback/use-refresh-control';
import { useStyles } from './scroll-content-styles';

/** Keeps the focused field and its message clear of the footer that sits on the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 132;

/** Scrolls the enclosing `ScrollContent` to a view inside it. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

/** Returns the padding and gap of a screen's content, also for a list's `contentContainerStyle`. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + spacing.xxl }];
}

interface ScrollContentProps {
  /** Adds pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** Spaces the children as form fields rather than as cards. */
  isForm?: boolean;
  children: ReactNode;
}

export function ScrollContent({
  onRefresh,
  isForm,
  children,
}: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyle, isForm && styles.form]}
      >
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
