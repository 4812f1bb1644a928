import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Text } from '@/components/display/text';
import { useActionMenu } from '@/components/sheets/use-action-menu';
import { useSharing } from '@/hooks/device/use-sharing';
import { playSelectionHaptic } from '@/services/haptics';
import { useColors } from '@/theme';
import { useStyles } from './text-bubble-styles';

interface TextBubbleProps {
  text: string;
  /** For screen readers, which cannot see the bubble's side. */
  senderName: string;
  isOwn: boolean;
}

/** A long press offers to copy the text. */
export function TextBubble({
  text,
  senderName,
  isOwn,
}: TextBubbleProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { copyText } = useSharing();
  const showActionMenu = useActionMenu();

  function copyMessage(): void {
    copyText(text, 'Message');
  }

  function showCopyMenu(): void {
    playSelectionHaptic();
    showActionMenu([{ label: 'Copy', icon: 'copy', onPress: copyMessage }]);
  }

  return (
    <Pressable
      aria-label={`${senderName}: ${text}`}
      accessibilityActions={[{ name: 'copy', label: 'Copy' }]}
      onAccessibilityAction={copyMessage}
      onPress={() => Keyboard.dismiss()}
      onLongPress={showCopyMenu}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}
    >
      <Text color={isOwn ? colors.onPrimary : colors.heading}>{text}</Text>
    </Pressable>
  );
}
