import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { useStyles } from './icon-circle-styles';

const ICON_TO_CIRCLE_RATIO = 0.46;
export const ROW_ICON_SIZE = 34;

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({
  tone,
  size,
  children,
}: TintedCircleProps): ReactNode {
  const styles = useStyles();
  const { background } = useColors().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
}: IconCircleProps): ReactNode {
  const { foreground } = useColors().tones[tone];
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_TO_CIRCLE_RATIO)}
        color={foreground}
      />
    </TintedCircle>
  );
}

/** The icon at the start of a `Row`. */
export function RowIcon(props: Omit<IconCircleProps, 'size'>): ReactNode {
  return <IconCircle {...props} size={ROW_ICON_SIZE} />;
}
