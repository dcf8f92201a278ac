import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A row can report its size after a search has shortened the list, and FlashList throws at that. */
function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  function reportSize(event: LayoutChangeEvent): void {
    try {
      if (onLayout) onLayout(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={reportSize} />;
}

/** A list that renders only the rows near the screen. Use it in place of FlashList. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
