const BATCH_DELAY_MS = 100;

interface BatchQueue<Item> {
  addItem: (item: Item) => void;
  /** Drops the items that no batch has taken yet. */
  clearItems: () => void;
}

/** Passes items to `handleBatch` in batches, one at a time, so that a slow handler gets fewer and larger ones. */
export function createBatchQueue<Item>(
  handleBatch: (items: Item[]) => Promise<void>,
): BatchQueue<Item> {
  const items: Item[] = [];
  let isRunning = false;

  async function runBatches(): Promise<void> {
    isRunning = true;
    try {
      while (items.length > 0) {
        await new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS));
        if (items.length > 0) await handleBatch(items.splice(0));
      }
    } finally {
      isRunning = false;
    }
  }

  return {
    addItem(item) {
      items.push(item);
      if (!isRunning) void runBatches();
    },
    clearItems() {
      items.length = 0;
    },
  };
}
