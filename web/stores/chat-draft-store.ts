import type { ChatClient, ChatDraft } from '@dayline/api-client';
import { createDraftStore } from './draft-stores';

const useDraftStore = createDraftStore<ChatDraft>('chat-drafts');

/** Restores the drafts from before a reload, and stores each later change. */
export function persistChatDrafts(chatClient: ChatClient): void {
  for (const draft of Object.values(useDraftStore.getState())) {
    if (draft) chatClient.restoreDraft(draft);
  }
  chatClient.subscribeToDrafts((draft) =>
    useDraftStore.setState({ [draft.conversationId]: draft }),
  );
}
