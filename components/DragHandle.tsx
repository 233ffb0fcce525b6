import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HANDLE_WIDTH = 62;

/** Spread onto a `DraggableFlatList` whose rows start with a `DragHandle`. */
export const DRAG_LIST_PROPS = {
  activationDistance: 10,
  // Outside the handles, the drag gesture would compete with scrolling and pull-to-refresh.
  dragHitSlop: { left: 0, width: HANDLE_WIDTH },
} as const;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  width: ${HANDLE_WIDTH}px;
  padding-left: 10px;
`;

type Props = {
  /** Completes the accessibility label "Reorder …". */
  label: string;
  onDrag: () => void;
  /** Called with -1 or 1 by a screen reader's Move up and Move down actions. */
  onMove: (offset: number) => void;
  /** The row's position, after the grip. */
  children: ReactNode;
};

export function DragHandle({
  label,
  onDrag,
  onMove,
  children,
}: Props): ReactElement {
  return (
    <Container
      aria-label={`Reorder ${label}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={onDrag}
    >
      <Icon name="drag-vertical" color="textSecondary" />
      {children}
    </Container>
  );
}
