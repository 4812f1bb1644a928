import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The composer's text by conversation id. It is stored because a phone reloads a tab that was in the background. */
const useChatDraftStore = create(
  persist<Record<string, string>>(() => ({}), {
    name: 'chat-drafts',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function useChatDraft(conversationId: string): string {
  return useChatDraftStore((drafts) => drafts[conversationId] ?? '');
}

export function storeChatDraft(conversationId: string, text: string): void {
  useChatDraftStore.setState({ [conversationId]: text });
}

export function eraseChatDrafts(): void {
  useChatDraftStore.setState({}, true);
}
