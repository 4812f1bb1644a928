import {
  listThreadRows,
  type ChatThread,
  type ThreadRow,
  type ThreadState,
} from '@dayline/api-client';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCurrentShop } from '../use-current-shop';
import { useFormatter } from '../use-formatter';
import { useRuntime } from '../use-runtime';

export type {
  ChatThread,
  OutgoingMessage,
  ThreadRow,
} from '@dayline/api-client';

export function useChatThread(conversationId: string): ChatThread {
  const { shop } = useCurrentShop();
  return useRuntime().chat.getThread(shop.id, conversationId);
}

export function countFailedMessages({ outgoingMessages }: ThreadState): number {
  return outgoingMessages.filter(({ error }) => error !== null).length;
}

/** Newest first, for an inverted list. A change of the draft does not render the caller. */
export function useThreadRows(thread: ChatThread): ThreadRow[] {
  const formatter = useFormatter();
  const state = useStore(
    thread.store,
    useShallow(({ messages, outgoingMessages, readAtBySide }) => ({
      messages,
      outgoingMessages,
      readAtBySide,
    })),
  );
  return useMemo(
    () => listThreadRows(state, 'shop', formatter).reverse(),
    [state, formatter],
  );
}

/** Marks the customer's messages as read while the screen is focused and the app is in the foreground. */
export function useMarkRead(thread: ChatThread): void {
  const { connection } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      function markReadInForeground(): void {
        if (focusManager.isFocused()) thread.markRead();
      }

      markReadInForeground();
      const cleanups = [
        focusManager.subscribe(markReadInForeground),
        thread.store.subscribe((state, previousState) => {
          if (state.messages !== previousState.messages) markReadInForeground();
        }),
        connection.subscribe((event) => {
          if (event.type === 'connected') markReadInForeground();
        }),
      ];
      return () => cleanups.forEach((cleanup) => cleanup());
    }, [connection, thread]),
  );
}
