import { useMemo } from 'react';
import type { SetlistItem } from '../../../model/types';
import { usePinnedValue } from '../hooks/usePinnedValue';

export type SetlistPosition = {
  item: SetlistItem;
  index: number;
  /** True when the row was removed from the setlist while it was open. */
  isRemoved: boolean;
  previousItem: SetlistItem | undefined;
  nextItem: SetlistItem | undefined;
};

/** The open row and its neighbors. Returns undefined if `itemId` was never in `items`. */
export function useSetlistPosition(
  items: SetlistItem[],
  itemId: string | undefined,
): SetlistPosition | undefined {
  const latestEntry = useMemo(() => {
    const index = items.findIndex(item => item.id === itemId);
    return index === -1 ? undefined : { item: items[index], index };
  }, [items, itemId]);
  const entry = usePinnedValue(latestEntry).value;
  if (!entry) {
    return undefined;
  }
  const isRemoved = latestEntry === undefined;
  return {
    ...entry,
    isRemoved,
    previousItem: items[Math.min(entry.index, items.length) - 1],
    nextItem: items[isRemoved ? entry.index : entry.index + 1],
  };
}
