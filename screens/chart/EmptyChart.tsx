import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function EmptyChart(): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="music-note-outline"
        title="No chart yet"
        message="Edit this song in the library to add its lyrics and chords."
      />
    </ScrollContent>
  );
}
