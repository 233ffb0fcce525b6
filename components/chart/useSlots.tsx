import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SlotId, SlotMap } from './chartPage';

/** The height of one line of a note, used until a slot has been measured. */
const ESTIMATED_SLOT_HEIGHT = 49;

type Slots = {
  /** Returns 0 for an empty slot. */
  getSlotHeight: (slotId: SlotId, width: number) => number;
  renderSlot: (slotId: SlotId, width: number) => ReactNode;
};

/**
 * Measures the content of `slots`, whose proportional text has no computable
 * height. Heights are kept per width: with one height per slot, a chart at the
 * limit of fitting would alternate between one and two columns.
 */
export function useSlots(slots: SlotMap<ReactNode>): Slots {
  const [heights, setHeights] = useState<Record<string, number>>({});
  // A string, so that new elements in the same slots do not lay the page out again.
  const filledSlotIds = Object.entries(slots)
    .map(([slotId, content]) => (content ? `<${slotId}>` : ''))
    .join('');

  const getSlotHeight = useCallback(
    (slotId: SlotId, width: number) =>
      filledSlotIds.includes(`<${slotId}>`)
        ? (heights[`${slotId}:${width}`] ?? ESTIMATED_SLOT_HEIGHT)
        : 0,
    [filledSlotIds, heights],
  );

  function renderSlot(slotId: SlotId, width: number): ReactNode {
    const key = `${slotId}:${width}`;
    const updateHeight = (height: number): void =>
      setHeights(current =>
        height === 0 || current[key] === height
          ? current
          : { ...current, [key]: height },
      );
    return (
      <View
        key={key}
        onLayout={event =>
          updateHeight(Math.round(event.nativeEvent.layout.height))
        }
      >
        {slots[slotId]}
      </View>
    );
  }

  return { getSlotHeight, renderSlot };
}
