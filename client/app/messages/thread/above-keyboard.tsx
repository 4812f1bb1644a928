import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

interface AboveKeyboardProps {
  /** The part of the screen's footer that the keyboard covers. */
  bottomInset: number;
  children: ReactNode;
}

/** `Screen` translates its footer over the content with the keyboard. This shrinks the content by the same distance. */
export function AboveKeyboard({
  bottomInset,
  children,
}: AboveKeyboardProps): ReactNode {
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -height.get() - progress.get() * bottomInset),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}
