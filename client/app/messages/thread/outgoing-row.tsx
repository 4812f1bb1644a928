import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import type { ChatThread, OutgoingMessage } from '@/hooks/data/chat-thread';
import { useColors } from '@/theme';
import { describeSendError } from '../message-text';
import { useStyles } from './row-styles';
import { TextBubble } from './text-bubble';

interface OutgoingRowProps {
  message: OutgoingMessage;
  thread: ChatThread;
  canRetry: boolean;
}

/** A message that is being sent, or that failed. */
export function OutgoingRow({
  message,
  thread,
  canRetry,
}: OutgoingRowProps): ReactNode {
  const { clientId, text, photo, error } = message;
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.row, styles.ownRow]}>
      {photo && (
        <Image
          source={photo.previewUri}
          accessible
          accessibilityLabel="You: Photo"
          style={[styles.photo, styles.unsentPhoto]}
        />
      )}
      {text !== '' && <TextBubble text={text} senderName="You" isOwn />}
      {error ? (
        <>
          <Text
            variant="caption"
            role="alert"
            align="right"
            color={colors.danger}
            style={styles.failure}
          >
            {`Not sent. ${describeSendError(error)}`}
          </Text>
          <View style={styles.actions}>
            <Button
              variant="outline"
              size="small"
              label="Delete"
              style={styles.action}
              onPress={() => thread.outbox.discardMessage(clientId)}
            />
            {canRetry && (
              <Button
                variant="tinted"
                size="small"
                icon="rotate-cw"
                label="Retry"
                style={styles.action}
                requiresNetwork
                onPress={() => thread.outbox.retryMessage(clientId)}
              />
            )}
          </View>
        </>
      ) : (
        <Text variant="caption" style={styles.caption}>
          Sending…
        </Text>
      )}
    </View>
  );
}
