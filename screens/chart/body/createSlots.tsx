import { Children, type ReactNode } from 'react';
import styled from 'styled-components/native';
import type { SlotMap } from '../../../components/chart/chartPage';

const Stack = styled.View`
  gap: 6px;
  padding: 2px 0 8px;
`;

/** Spaces `elements` in one column. Returns null when none of them renders. */
export function stackElements(elements: ReactNode[]): ReactNode {
  const children = Children.toArray(elements);
  return children.length > 0 ? <Stack>{children}</Stack> : null;
}

export function createSlots(
  top: ReactNode[],
  bySection: ReactNode[][],
  bottom: ReactNode[],
): SlotMap<ReactNode> {
  return {
    ...bySection.map(stackElements),
    top: stackElements(top),
    bottom: stackElements(bottom),
  };
}
