import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title="No songs match"
      message="Try fewer words, or remove a filter."
    >
      <Button label="Show all songs" onPress={onClear} />
    </EmptyState>
  );
}
