import { use, useImperativeHandle, useRef, type RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollToViewContext } from '../layout/scroll-content';

/**
 * Handles the `focus` call that react-hook-form makes on the first invalid
 * field: it focuses `inputRef` and scrolls to the view with the returned ref.
 * Focusing alone would not scroll to an input that already has the focus.
 */
export function useFieldFocus(
  fieldRef: RefCallBack,
  inputRef?: RefObject<TextInput | null>,
): RefObject<View | null> {
  const scrollToView = use(ScrollToViewContext);
  const frameRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus(): void {
      inputRef?.current?.focus();
      if (frameRef.current) scrollToView?.(frameRef.current);
    },
  }));
  return frameRef;
}
