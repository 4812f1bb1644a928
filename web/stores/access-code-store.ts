import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface AccessCodeState {
  /** `code` is null once the server has stopped accepting it. */
  entries: { slug: string; code: string | null }[];
}

/** The accepted code of each private shop that this browser has opened. */
const useAccessCodeStore = create(
  persist<AccessCodeState>(() => ({ entries: [] }), { name: 'access-codes' }),
);

export function useAccessCode(slug: string): string | undefined {
  return useAccessCodeStore(
    ({ entries }) =>
      entries.find((entry) => entry.slug === slug)?.code ?? undefined,
  );
}

export function useIsAccessRevoked(slug: string): boolean {
  return useAccessCodeStore(({ entries }) =>
    entries.some((entry) => entry.slug === slug && entry.code === null),
  );
}

export function storeAccessCode(slug: string, code: string | null): void {
  useAccessCodeStore.setState(({ entries }) => ({
    entries: [
      ...entries.filter((entry) => entry.slug !== slug),
      { slug, code },
    ],
  }));
}
