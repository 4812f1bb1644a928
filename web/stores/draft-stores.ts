/** Typed text is stored with its tab, because a phone reloads a tab that was in the background. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const VERSION_STORAGE_KEY = 'draft-version';

type DraftById<Draft> = Partial<Record<string, Draft>>;

/** Shared by all tabs. Each discards drafts of another version: at once, or else when it next loads. */
const useVersionStore = create(
  persist(() => ({ version: 0 }), { name: VERSION_STORAGE_KEY }),
);

export function createDraftStore<Draft>(
  name: string,
): UseBoundStore<StoreApi<DraftById<Draft>>> {
  const useDraftStore = create(
    persist<DraftById<Draft>>(() => ({}), {
      name,
      storage: createJSONStorage(() => sessionStorage),
      version: useVersionStore.getState().version,
      migrate: () => ({}),
    }),
  );
  useVersionStore.subscribe(({ version }) => {
    // `persist` is missing in a browser that blocks storage.
    useDraftStore.persist?.setOptions({ version });
    useDraftStore.setState({}, true);
  });
  return useDraftStore;
}

/** Erases every draft store, in every tab. */
export function eraseDrafts(): void {
  useVersionStore.setState(({ version }) => ({ version: version + 1 }));
}

addEventListener('storage', ({ key }) => {
  if (key === VERSION_STORAGE_KEY) void useVersionStore.persist.rehydrate();
});
