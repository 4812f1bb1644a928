import { validateMessageDraft } from '@dayline/core';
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

interface ComposerProps {
  thread: ChatThread;
  isDisabled: boolean;
}

/** Sending is disabled offline. The draft stays editable, so that a brief loss of signal does not close the keyboard. */
export function Composer({ thread, isDisabled }: ComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const draft = useStore(thread.store, (state) => state.draft);
  const { canSend, errorMessage } = validateMessageDraft(draft);

  return (
    <>
      {errorMessage !== null && (
        <Text variant="caption" role="alert" color={colors.danger} isDense>
          {errorMessage}
        </Text>
      )}
      <View style={styles.composer}>
        <View style={styles.photoButton}>
          <PhotoButton thread={thread} isDisabled={isDisabled} />
        </View>
        <MessageInput
          value={draft}
          onChangeText={(text) => thread.setDraft(text)}
          isInvalid={errorMessage !== null}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={isDisabled || !canSend}
          requiresNetwork
          onPress={() => thread.sendDraft()}
        />
      </View>
    </>
  );
}
