import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SlotId, SlotMap } from './chartPage';

/** The height of one line of a note, used until a slot has been measured. */
const ESTIMATED_SLOT_HEIGHT = 48;

type Slots = {
  slotHeights: SlotMap<number>;
  renderSlot: (slotId: SlotId) => ReactNode;
};

/** Measures the content of `slots`, which is proportional text and has no computable height. */
export function useSlots(slots: SlotMap<ReactNode>): Slots {
  const [measuredHeights, setMeasuredHeights] = useState<
    Record<string, number>
  >({});
  // A string, so that new elements in the same slots do not lay the page out again.
  const filledSlotIds = Object.entries(slots)
    .flatMap(([slotId, content]) => (content ? [slotId] : []))
    .join();

  const slotHeights = useMemo(
    () =>
      Object.fromEntries(
        filledSlotIds
          .split(',')
          .map(slotId => [
            slotId,
            measuredHeights[slotId] ?? ESTIMATED_SLOT_HEIGHT,
          ]),
      ),
    [filledSlotIds, measuredHeights],
  );

  function updateHeight(slotId: SlotId, height: number): void {
    setMeasuredHeights(heights =>
      height === 0 || heights[slotId] === height
        ? heights
        : { ...heights, [slotId]: height },
    );
  }

  function renderSlot(slotId: SlotId): ReactNode {
    return (
      <View
        onLayout={event =>
          updateHeight(slotId, Math.round(event.nativeEvent.layout.height))
        }
      >
        {slots[slotId]}
      </View>
    );
  }

  return { slotHeights, renderSlot };
}
