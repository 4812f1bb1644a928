import {
  listThreadRows,
  selectRowState,
  type ChatThread,
  type OutgoingMessage,
  type ThreadRow,
} from '@dayline/api-client';
import type { Formatter } from '@dayline/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { chatClient } from '@/services/live-updates';

export type { ChatThread, OutgoingMessage, ThreadRow };

/** Loads the thread and keeps it current while the caller is mounted. */
export function useChatThread(
  shopId: string,
  conversationId: string,
): ChatThread {
  const thread = useMemo(
    () => chatClient.getThread(shopId, conversationId),
    [shopId, conversationId],
  );
  useEffect(() => thread.startViewing(), [thread]);
  return thread;
}

export function useThreadRows(
  thread: ChatThread,
  formatter: Formatter,
): ThreadRow[] {
  const state = useStore(thread.store, useShallow(selectRowState));
  return useMemo(
    () => listThreadRows(state, 'customer', formatter),
    [state, formatter],
  );
}

/** Reports the shop's messages as read while the last of them is on screen in a visible tab. */
export function useReadReceipts(thread: ChatThread, isOnScreen: boolean): void {
  const isTabVisible = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  useEffect(() => {
    if (isOnScreen && isTabVisible) return thread.startReading();
  }, [thread, isOnScreen, isTabVisible]);
}

/** Sends `file`, and releases its preview once the message has left the outbox. */
export function sendPhoto(thread: ChatThread, file: File): void {
  const previewUri = URL.createObjectURL(file);
  thread.outbox.sendMessage({ text: '', photo: { previewUri, file } });
  const unsubscribe = thread.store.subscribe(({ outgoingMessages }) => {
    if (outgoingMessages.some(({ photo }) => photo?.file === file)) return;
    URL.revokeObjectURL(previewUri);
    unsubscribe();
  });
}
