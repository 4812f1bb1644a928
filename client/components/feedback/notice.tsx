import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '@/theme';
import { Touchable } from '../controls/touchable';
import { Icon, type IconName } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './notice-styles';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** A tinted box for a note or a warning inside a screen's content. */
export function Notice({
  tone,
  icon,
  title,
  message,
  onPress,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background, border } = colors.tones[tone];
  const boxStyle = [
    styles.notice,
    { backgroundColor: background, borderColor: border },
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={foreground} />}
      <View style={styles.texts}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="detail" color={colors.body}>
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </>
  );

  if (!onPress) return <View style={boxStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={boxStyle}>
      {content}
    </Touchable>
  );
}
