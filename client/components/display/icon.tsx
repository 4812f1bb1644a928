import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFontAssets = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Feather
      name={name}
      size={size}
      color={color ?? colors.secondary}
      aria-hidden
    />
  );
}
