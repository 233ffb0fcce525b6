import type { ReactElement } from 'react';
import styled from 'styled-components/native';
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
import { PdfUploadStatus } from '../../common/PdfUploadStatus';
import { SongFacts } from './SongFacts';
import { SongLinks } from './SongLinks';
import { SongServices } from './SongServices';

const Footnotes = styled(Column)`
  padding-top: 8px;
`;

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
      {(song.tags.length > 0 || song.chartType === 'pdf') && (
        <Row $wrap>
          {song.chartType === 'pdf' && (
            <Chip label="PDF chart" color="accentText" />
          )}
          {song.tags.map(tag => (
            <Chip key={tag} label={tag} />
          ))}
        </Row>
      )}
      <PdfUploadStatus songId={song.id} />
      <SongFacts song={song} />
      <SongLinks song={song} />
      <SongServices songId={song.id} />
      <Footnotes $gap={4}>
        {song.copyright ? <Secondary>{song.copyright}</Secondary> : null}
        {song.ccliNumber ? (
          <Secondary>CCLI song {song.ccliNumber}</Secondary>
        ) : null}
        <Secondary>
          Edited by {editorName} on {formatShortDate(song.updatedAt, timeZone)}
        </Secondary>
      </Footnotes>
    </ScrollContent>
  );
}
