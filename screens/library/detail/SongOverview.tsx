import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatShortDate } from '../../../model/dates';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMemberName,
  selectTimeZone,
} from '../../../store/teams/selectors';
import { Body, Column, Row, Secondary, Title } from '../../../theme';
import { SongFacts } from './SongFacts';
import { SongLinks } from './SongLinks';
import { SongServices } from './SongServices';

export function SongOverview({ song }: { song: SongSummary }): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const editorName = useAppSelector(state =>
    selectMemberName(state, song.updatedBy),
  );
  return (
    <ScrollContent gap={12}>
      <Column $gap={2}>
        <Title>{song.title}</Title>
        {song.author ? <Body $color="textSecondary">{song.author}</Body> : null}
      </Column>
      {song.tags.length > 0 && (
        <Row $wrap>
          {song.tags.map(tag => (
            <Chip key={tag} label={tag} />
          ))}
        </Row>
      )}
      <SongFacts song={song} />
      <SongLinks song={song} />
      <SongServices songId={song.id} />
      <Secondary>
        Edited by {editorName} on {formatShortDate(song.updatedAt, timeZone)}
      </Secondary>
    </ScrollContent>
  );
}
