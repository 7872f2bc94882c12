import { useQueryClient } from '@tanstack/react-query';

import {
  countItemValues,
  deleteItem,
  listItems,
  reorderItems,
  saveItem,
  setItemActive,
} from '@/db/itemRepository';
import type { MeasurementItem, MeasurementItemDefinition } from '@/domain/types';

import { showErrorToast } from './errorMessages';
import { useRead, useWrite } from './useDatabase';

const ITEMS_KEY = ['items'];

export function useItems() {
  return useRead(ITEMS_KEY, listItems);
}

export function useItemValueCount(itemId: string | undefined) {
  return useRead(['itemValueCount', itemId], (database) =>
    itemId === undefined ? Promise.resolve(0) : countItemValues(database, itemId),
  );
}

export function useSaveItem(itemId: string | undefined) {
  return useWrite(({ database }, item: MeasurementItemDefinition) =>
    saveItem(database, item, itemId),
  );
}

export function useDeleteItem() {
  return useWrite(({ database }, itemId: string) => deleteItem(database, itemId));
}

/** Both changes show before they are stored, so that a dropped row or a switch does not jump back. */
export function useItemListActions(items: MeasurementItem[]) {
  const queryClient = useQueryClient();
  const writeOrder = useWrite(({ database }, itemIds: string[]) => reorderItems(database, itemIds));
  const writeActive = useWrite(({ database }, { id, isActive }: MeasurementItem) =>
    setItemActive(database, id, isActive),
  );

  return {
    setOrder: (orderedItems: MeasurementItem[]) => {
      queryClient.setQueryData(ITEMS_KEY, orderedItems);
      writeOrder(orderedItems.map(({ id }) => id)).catch(showErrorToast);
    },
    setActive: (item: MeasurementItem, isActive: boolean) => {
      const changedItem = { ...item, isActive };
      queryClient.setQueryData(
        ITEMS_KEY,
        items.map((other) => (other.id === item.id ? changedItem : other)),
      );
      writeActive(changedItem).catch(showErrorToast);
    },
  };
}
