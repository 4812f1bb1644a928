import { useQueryClient } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from './upsert-item';

/** Like `useSave`, and the list cached under `keyParts` shows the server's answer without waiting for the refetch. */
export function useSaveItem<Input, Item extends { id: string; shopId: string }>(
  keyParts: unknown[],
  sendRequest: (input: Input) => Promise<Item>,
): SaveAction<Input, Item> {
  const queryClient = useQueryClient();
  return useSave(async (input) => {
    const item = await sendRequest(input);
    queryClient.setQueryData<Item[]>(
      getShopKey(item.shopId, ...keyParts),
      (items) => items && upsertItem(items, item),
    );
    return item;
  });
}
