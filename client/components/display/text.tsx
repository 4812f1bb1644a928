import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fonts,
  MAX_FONT_SCALE,
  typography,
  useColors,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme colour. By default `secondary` for detail and caption, else `heading`. */
  color?: string;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits one width, for times and prices in columns. */
  isTabular?: boolean;
  /** Limits the system's text size further, for a box that cannot grow. */
  isDense?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  isDense,
  'aria-live': liveRegion,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const isSecondary = variant === 'detail' || variant === 'caption';
  return (
    <NativeText
      testID={isDense ? 'dense-text' : undefined}
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={
        isDense ? MAX_FONT_SCALE.dense : MAX_FONT_SCALE.default
      }
      style={[
        typography[variant],
        {
          color: color ?? (isSecondary ? colors.secondary : colors.heading),
          textAlign: align,
        },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
        // iOS does not scale a line height, so a frame that is rounded below it would shrink the text to 4 pt.
        Platform.OS === 'ios' &&
          textProps.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}
