import { useMemo, type ReactElement } from 'react';
import { diffSongs } from '../../model/songDifferences';
import type { Song } from '../../model/types';
import { VersionChoice } from './VersionChoice';

type Props = { mine: Song; theirs: Song };

export function SongConflict({ mine, theirs }: Props): ReactElement {
  const differences = useMemo(() => diffSongs(mine, theirs), [mine, theirs]);
  return (
    <VersionChoice
      mine={mine}
      theirs={theirs}
      differences={differences}
      consequence="The version you don't pick stays in this song's history."
    />
  );
}
