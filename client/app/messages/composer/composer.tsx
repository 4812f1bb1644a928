import { formatCount, LENGTH_BOUNDS } from '@dayline/core';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import type { ChatThread } from '@/hooks/data/chat-thread';
import { useIsOnline } from '@/hooks/use-is-online';
import { MAX_FONT_SCALE, useColors } from '@/theme';
import { useStyles } from './composer-styles';
import { PhotoButton } from './photo-button';

const MAX_LENGTH = LENGTH_BOUNDS.paragraph.max;

interface ComposerProps {
  thread: ChatThread;
  /** Disables sending, as being offline does. The draft stays editable, so that a gap in the signal does not close the keyboard. */
  isDisabled: boolean;
}

export function Composer({ thread, isDisabled }: ComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const draft = useStore(thread.store, (state) => state.draft);
  const text = draft.trim();
  // The input has no `maxLength`, which would cut pasted text without a word.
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
        <TextInput
          aria-label="Message"
          multiline
          value={draft}
          onChangeText={setDraft}
          placeholder={isOnline ? 'Message' : 'Reconnect to send'}
          placeholderTextColor={colors.tones.neutral.foreground}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          style={[styles.input, isTooLong && styles.invalid]}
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
