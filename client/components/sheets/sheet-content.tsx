import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-content';
import { FOCUSED_INPUT_CLEARANCE, useStyles } from './sheet-content-styles';

/** Both heights are rounded to pixels, so they can differ although the content fits. */
const ROUNDING_TOLERANCE = 1;

/** The scrolling part of a sheet, between its title and its footer. A line marks where it cuts off its content. */
export function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + ROUNDING_TOLERANCE;

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top }),
    );
  }

  /** The keyboard shrinks the sheet. Android then scrolls to the focused input by itself. */
  function revealFocusedInput(visibleHeight: number): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow = top + height + FOCUSED_INPUT_CLEARANCE - visibleHeight;
        if (overflow > 0)
          scrollViewRef.current?.scrollTo({ y: Math.min(overflow, top) });
      },
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    revealFocusedInput(nativeEvent.layout.height);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.viewport, isOverflowing && styles.overflowing]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
