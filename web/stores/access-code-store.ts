import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface AccessCodeState {
  entries: { slug: string; code: string }[];
}

/** The accepted code of each private shop that this browser has opened. */
const useAccessCodeStore = create(
  persist<AccessCodeState>(() => ({ entries: [] }), { name: 'access-codes' }),
);

export function useAccessCode(slug: string): string | undefined {
  return useAccessCodeStore(
    ({ entries }) => entries.find((entry) => entry.slug === slug)?.code,
  );
}

export function storeAccessCode(slug: string, code: string): void {
  useAccessCodeStore.setState(({ entries }) => ({
    entries: [
      ...entries.filter((entry) => entry.slug !== slug),
      { slug, code },
    ],
  }));
}
