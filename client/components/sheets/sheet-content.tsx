import { useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-content';
import { FOCUSED_INPUT_CLEARANCE, useStyles } from './sheet-content-styles';

/** The scrolling part of a sheet, between its title and its footer. */
export function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top }),
    );
  }

  /** The keyboard shrinks the sheet. Android then scrolls to the focused input by itself. */
  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow =
          top + height + FOCUSED_INPUT_CLEARANCE - viewportHeight;
        if (overflow > 0)
          scrollViewRef.current?.scrollTo({ y: Math.min(overflow, top) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
