import {
  listThreadRows,
  selectRowState,
  type ChatThread,
  type ThreadRow,
  type ThreadState,
} from '@dayline/api-client';
import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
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

/** Loads `thread`, and again on a return to the foreground, since a socket that died meanwhile is only found by a timeout. */
export function useThreadLoading(thread: ChatThread): void {
  useEffect(() => thread.startViewing(), [thread]);
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void thread.loadNewMessages();
      }),
    [thread],
  );
}

export function countFailedMessages({ outgoingMessages }: ThreadState): number {
  return outgoingMessages.filter(({ error }) => error !== null).length;
}

/** Newest first, for an inverted list. */
export function useThreadRows(thread: ChatThread): ThreadRow[] {
  const formatter = useFormatter();
  const state = useStore(thread.store, useShallow(selectRowState));
  return useMemo(
    () => listThreadRows(state, 'shop', formatter).reverse(),
    [state, formatter],
  );
}

/** Marks the customer's messages as read while the screen is focused and the app is in the foreground. */
export function useMarkRead(thread: ChatThread): void {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  useFocusEffect(
    useCallback(() => {
      if (isInForeground) return thread.startReading();
    }, [thread, isInForeground]),
  );
}
