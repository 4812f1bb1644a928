import { formatCount, LENGTH_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import type { ChatThread } from '@/hooks/data/chat-thread';
import { useColors } from '@/theme';
import { useStyles } from './composer-styles';
import { MessageInput } from './message-input';
import { PhotoButton } from './photo-button';

const MAX_LENGTH = LENGTH_BOUNDS.paragraph.max;

interface ComposerProps {
  thread: ChatThread;
  isDisabled: boolean;
}

/** Sending is disabled offline. The draft stays editable, so that a brief loss of signal does not close the keyboard. */
export function Composer({ thread, isDisabled }: ComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const draft = useStore(thread.store, (state) => state.draft);
  const text = draft.trim();
  const excessLength = text.length - MAX_LENGTH;
  const isTooLong = excessLength > 0;

  function setDraft(newDraft: string): void {
    thread.store.setState({ draft: newDraft });
  }

  function sendDraft(): void {
    thread.outbox.sendMessage({ text });
    setDraft('');
  }

  return (
    <>
      {isTooLong && (
        <Text variant="caption" role="alert" color={colors.danger} isDense>
          A message can have up to {MAX_LENGTH.toLocaleString('en-US')}{' '}
          characters. Remove {formatCount(excessLength, 'character')} to send
          it.
        </Text>
      )}
      <View style={styles.composer}>
        <View style={styles.photoButton}>
          <PhotoButton thread={thread} isDisabled={isDisabled} />
        </View>
        <MessageInput
          value={draft}
          onChangeText={setDraft}
          isInvalid={isTooLong}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={isDisabled || text === '' || isTooLong}
          requiresNetwork
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
