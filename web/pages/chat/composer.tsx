import { PHOTO_LIMITS, validateMessageDraft } from '@dayline/core';
import { ArrowUp, Image } from 'lucide-react';
import {
  useRef,
  useState,
  type ChangeEvent,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/feedback/notice';
import { sendPhoto, type ChatThread } from '@/hooks/data/chat';
import { useIsOnline } from '@/hooks/use-is-online';
import styles from './composer.module.css';

const MAX_PHOTO_MEGABYTES = PHOTO_LIMITS.maxBytes / 1024 ** 2;
/** Without HEIC, which iOS then converts to JPEG. */
const PHOTO_TYPES = 'image/jpeg,image/png,image/webp';
const IME_KEY_CODE = 229;

export function Composer({ thread }: { thread: ChatThread }): ReactNode {
  const draft = useStore(thread.store, (state) => state.draft);
  const isOnline = useIsOnline();
  const [isPhotoTooLarge, setIsPhotoTooLarge] = useState(false);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const textAreaRef = useRef<HTMLTextAreaElement>(null);
  const validation = validateMessageDraft(draft);
  const canSend = isOnline && validation.canSend;

  function changeDraft(newDraft: string): void {
    setIsPhotoTooLarge(false);
    thread.setDraft(newDraft);
  }

  function sendDraft(event: SyntheticEvent): void {
    event.preventDefault();
    if (!canSend) return;
    setIsPhotoTooLarge(false);
    thread.sendDraft();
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
      {validation.errorMessage && (
        <Notice tone="danger">{validation.errorMessage}</Notice>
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
