import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** FlashList would keep the old first row in place, and so hide a row that is added above it. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list. Rows are recycled, so they keep no state of their own. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsHorizontalScrollIndicator={false}
      {...props}
    />
  );
}
