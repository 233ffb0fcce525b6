import { useRef } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';
import { DRAG_LIST_PROPS } from './DragHandle';

type DragListProps = Pick<
  DraggableFlatListProps<unknown>,
  'activationDistance' | 'dragHitSlop' | 'onAnimValInit' | 'onDragBegin'
>;

/** Spread the result onto a `DraggableFlatList` whose rows start with a `DragHandle`. */
export function useDragListProps(): DragListProps {
  const touchTranslateRef = useRef<SharedValue<number>>(null);
  return {
    ...DRAG_LIST_PROPS,
    onAnimValInit: ({ touchTranslate }) => {
      touchTranslateRef.current = touchTranslate;
    },
    // The list keeps the translation of a swipe that dragged no row. A later
    // press on a handle would count as moved, and the drag would never end.
    onDragBegin: () => touchTranslateRef.current?.set(0),
  };
}
