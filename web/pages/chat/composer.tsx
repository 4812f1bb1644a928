import { LENGTH_BOUNDS, PHOTO_LIMITS } from '@dayline/core';
import { ArrowUp, Image } from 'lucide-react';
import {
  useRef,
  useState,
  type ChangeEvent,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/feedback/notice';
import { sendPhoto, type ChatThread } from '@/hooks/data/chat';
import { useIsOnline } from '@/hooks/use-is-online';
import { storeChatDraft, useChatDraft } from '@/stores/chat-draft-store';
import styles from './composer.module.css';

const MAX_TEXT_LENGTH = LENGTH_BOUNDS.paragraph.max;
const MAX_PHOTO_MEGABYTES = PHOTO_LIMITS.maxBytes / 1024 ** 2;
/** Without HEIC, which iOS then converts to JPEG. */
const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';
const IME_KEY_CODE = 229;

export function Composer({ thread }: { thread: ChatThread }): ReactNode {
  const { conversationId } = thread.context;
  const draft = useChatDraft(conversationId);
  const isOnline = useIsOnline();
  const [isPhotoTooLarge, setIsPhotoTooLarge] = useState(false);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const textAreaRef = useRef<HTMLTextAreaElement>(null);
  const text = draft.trim();
  const textLength = [...text].length;
  const canSend = isOnline && textLength > 0 && textLength <= MAX_TEXT_LENGTH;

  function changeDraft(newDraft: string): void {
    setIsPhotoTooLarge(false);
    storeChatDraft(conversationId, newDraft);
  }

  function sendDraft(event: SyntheticEvent): void {
    event.preventDefault();
    if (!canSend) return;
    thread.outbox.sendMessage({ text });
    changeDraft('');
    textAreaRef.current?.focus();
  }

  function sendChosenPhoto({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Otherwise, choosing the same file again would fire no event.
    target.value = '';
    if (!file) return;
    const isTooLarge = file.size > PHOTO_LIMITS.maxBytes;
    setIsPhotoTooLarge(isTooLarge);
    if (!isTooLarge) sendPhoto(thread, file);
  }

  return (
    <form onSubmit={sendDraft} className={styles.composer}>
      {isPhotoTooLarge && (
        <Notice tone="danger">
          That photo is over {MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.
        </Notice>
      )}
      {textLength > MAX_TEXT_LENGTH && (
        <Notice tone="danger">
          This message is too long. Use {MAX_TEXT_LENGTH} characters or fewer.
        </Notice>
      )}
      <div className={styles.controls}>
        <input
          ref={fileInputRef}
          type="file"
          accept={PHOTO_TYPES}
          hidden
          onChange={sendChosenPhoto}
        />
        <IconButton
          icon={Image}
          label="Add a photo"
          disabled={!isOnline}
          onClick={() => fileInputRef.current?.click()}
        />
        <div data-text={draft} className={styles.field}>
          <textarea
            ref={textAreaRef}
            aria-label="Message"
            placeholder={isOnline ? 'Message' : 'Reconnect to send'}
            dir="auto"
            rows={1}
            value={draft}
            onChange={({ target }) => changeDraft(target.value)}
            onKeyDown={(event) => {
              if (isSendShortcut(event)) sendDraft(event);
            }}
          />
        </div>
        <IconButton
          type="submit"
          icon={ArrowUp}
          label="Send"
          disabled={!canSend}
          // Taking the focus would close a phone's keyboard.
          onMouseDown={(event) => event.preventDefault()}
          className={styles.send}
        />
      </div>
    </form>
  );
}

/** A phone's keyboard has no Shift+Enter, so its Enter stays a line break. */
function isSendShortcut(event: KeyboardEvent): boolean {
  // Safari ends a composition before the keydown that confirms it, which only `keyCode` then identifies.
  const isComposing =
    event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE;
  return (
    event.key === 'Enter' &&
    !event.shiftKey &&
    !isComposing &&
    !matchMedia('(pointer: coarse)').matches
  );
}
