import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
  type UIEvent,
} from 'react';
import { useStore } from 'zustand';
import type { ChatThread } from '@/hooks/data/chat';

const END_THRESHOLD_PX = 40;
const OLDER_PAGE_THRESHOLD_PX = 300;

interface ThreadScroll {
  /** A reversed column: `scrollTop` is 0 at the end, and negative above it. */
  scrollerRef: RefObject<HTMLElement | null>;
  rowsRef: RefObject<HTMLDivElement | null>;
  isAtEnd: boolean;
  handleScroll: (event: UIEvent) => void;
  scrollToEnd: () => void;
}

export function useThreadScroll(thread: ChatThread): ThreadScroll {
  const firstMessageId = useStore(
    thread.store,
    (state) => state.messages[0]?.id,
  );
  const scrollerRef = useRef<HTMLElement>(null);
  const rowsRef = useRef<HTMLDivElement>(null);
  const previousLayoutRef = useRef({ firstMessageId, height: 0 });
  const [isAtEnd, setIsAtEnd] = useState(true);

  // A new row at the end must not move the earlier ones that someone is reading.
  useLayoutEffect(() => {
    const previousLayout = previousLayoutRef.current;
    const height = rowsRef.current?.offsetHeight ?? 0;
    previousLayoutRef.current = { firstMessageId, height };
    const isOlderPage = firstMessageId !== previousLayout.firstMessageId;
    if (isAtEnd || isOlderPage || height === previousLayout.height) return;
    scrollerRef.current?.scrollBy(0, previousLayout.height - height);
  });

  function scrollToEnd(): void {
    scrollerRef.current?.scrollTo(0, 0);
    setIsAtEnd(true);
  }

  useEffect(() => thread.outbox.subscribeToNewMessages(scrollToEnd), [thread]);

  function handleScroll({ currentTarget }: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    setIsAtEnd(-scrollTop < END_THRESHOLD_PX);
    const isNearStart =
      scrollHeight - clientHeight + scrollTop < OLDER_PAGE_THRESHOLD_PX;
    if (isNearStart && thread.store.getState().olderPage === 'available') {
      void thread.loadOlderPage();
    }
  }

  return { scrollerRef, rowsRef, isAtEnd, handleScroll, scrollToEnd };
}
