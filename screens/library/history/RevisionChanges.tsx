import { useMemo, type ReactElement } from 'react';
import { Comparison } from '../../../components/Comparison';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatTimestamp } from '../../../model/dates';
import { diffSongs } from '../../../model/songDifferences';
import type { Song, SongRevision } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Secondary } from '../../../theme';
import { useRevisionText } from './useRevisionText';

type Props = { revision: SongRevision; song: Song };

export function RevisionChanges({ revision, song }: Props): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const { time } = useRevisionText(revision);
  const differences = useMemo(
    () => diffSongs(revision, song),
    [revision, song],
  );
  return (
    <ScrollContent gap={14}>
      <Comparison
        left={{ name: 'This version', caption: time }}
        right={{
          name: 'Current',
          caption: formatTimestamp(song.updatedAt, timeZone),
        }}
        differences={differences}
      />
      <Secondary>
        {differences.length > 0
          ? 'Everything else is the same.'
          : 'This is how the song reads now.'}
      </Secondary>
    </ScrollContent>
  );
}
