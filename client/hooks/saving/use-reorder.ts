import { applyOrder } from '@dayline/core';
import { useRef, useState } from 'react';
import { useSave } from '../use-save';

export interface Reordering<Item> {
  items: Item[];
  reorderItems: (ids: string[]) => void;
}

/**
 * Shows a new order at once and until its save ends, so a failure restores the
 * stored one. `saveOrder` must cache the server's answer as `storedItems`.
 */
export function useReorder<Item extends { id: string }>(
  storedItems: Item[],
  saveOrder: (ids: string[]) => Promise<void>,
): Reordering<Item> {
  const [unsavedIds, setUnsavedIds] = useState<string[]>([]);
  const latestIdsRef = useRef(unsavedIds);
  const { save } = useSave(() =>
    saveLatestOrder().finally(() => setUnsavedIds([])),
  );

  // One request at a time, so that an earlier order cannot overtake a later one.
  async function saveLatestOrder(): Promise<void> {
    const ids = latestIdsRef.current;
    await saveOrder(ids);
    if (ids !== latestIdsRef.current) await saveLatestOrder();
  }

  function reorderItems(ids: string[]): void {
    latestIdsRef.current = ids;
    setUnsavedIds(ids);
    save(undefined, {
      failureMessage: "Couldn't save the new order.",
      onRetry: () => reorderItems(latestIdsRef.current),
    });
  }

  return { items: applyOrder(storedItems, unsavedIds), reorderItems };
}
