import { useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { stackElements } from './createSlots';
import type { ScrollProps } from './types';

type Props = Pick<ScrollProps, 'ref' | 'onEdgeReached'> & {
  callouts: ReactNode[];
};

export function EmptyChart({
  ref,
  onEdgeReached,
  callouts,
}: Props): ReactElement {
  useImperativeHandle(ref, () => ({ scrollPage: onEdgeReached }));
  return (
    <ScrollContent>
      {stackElements(callouts)}
      <EmptyState
        icon="music-note-outline"
        title="No chart yet"
        message="Edit this song in the library to add its lyrics and chords."
      />
    </ScrollContent>
  );
}
