import { useQueryClient } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { useShopApi } from '../data/use-shop-api';

/** Deletes an item by its id, and the `useShopList` with `keyParts` drops it without waiting for the refetch. */
export function useDeleteItem(
  keyParts: unknown[],
  deleteItem: (shopId: string, itemId: string) => Promise<void>,
): SaveAction<string, void> {
  const { shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (itemId) => {
    await deleteItem(shopId, itemId);
    queryClient.setQueryData<{ id: string }[]>(
      getShopKey(shopId, ...keyParts),
      (items) => items?.filter(({ id }) => id !== itemId),
    );
  });
}
