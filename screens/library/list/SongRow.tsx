import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { KeyBadge } from '../../../components/KeyBadge';
import { ListRow } from '../../../components/ListRow';
import { formatShortDate } from '../../../model/dates';
import { describeSongUsage, type SongUsage } from '../../../model/songUsage';
import type { SongSummary } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSongUsage } from '../../../store/library/selectors';
import { selectIsSongReadyOffline } from '../../../store/offline/selectors';
import {
  selectPdfUpload,
  type PdfUploadState,
} from '../../../store/pdf/selectors';
import { retryPdfUpload } from '../../../store/pdf/thunks';
import { selectToday } from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Caption, Row } from '../../../theme';
import { SyncMark } from '../../common/SyncMark';
import { useErrorToast } from '../../common/useErrorToast';

const RetryButton = styled(Button)`
  margin-left: 12px;
`;

function describeUpload(upload: PdfUploadState): string {
  switch (upload.status) {
    case 'waiting':
      return 'Waiting to upload';
    case 'uploading':
      return `Uploading ${Math.round(upload.progress * 100)}%`;
    case 'failed':
      return 'Upload failed';
  }
}

function getSubtitle(
  { author }: SongSummary,
  { nextStartsAt, sungDates }: SongUsage,
  timeZone: string,
): string | null {
  if (nextStartsAt) {
    // A no-break space keeps the month and the day on one line.
    const date = formatShortDate(nextStartsAt, timeZone).replace(' ', '\u00A0');
    return author ? `${author} · next on ${date}` : `Next on ${date}`;
  }
  if (sungDates.length === 0) {
    return author ? `${author} · not sung yet` : 'Not sung yet';
  }
  return author;
}

export const SongRow = memo(function SongRowContent({
  song,
}: {
  song: SongSummary;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isReadyOffline = useAppSelector(state =>
    selectIsSongReadyOffline(state, song.id),
  );
  const upload = useAppSelector(state => selectPdfUpload(state, song.id));
  const usage = useAppSelector(state => selectSongUsage(state, song.id));
  const timeZone = useAppSelector(selectTimeZone);
  const pastUse = describeSongUsage(usage, useAppSelector(selectToday));
  const subtitle = getSubtitle(song, usage, timeZone);
  return (
    <ListRow
      title={song.title}
      subtitle={subtitle}
      trailing={
        <Row>
          {song.chartType === 'pdf' && (
            <Icon
              name="file-pdf-box"
              size={20}
              color="textSecondary"
              label="PDF chart"
            />
          )}
          {isReadyOffline && !upload && (
            <Icon
              name="check-circle-outline"
              size={18}
              color="textSecondary"
              label="Saved for offline"
            />
          )}
          <KeyBadge musicalKey={song.originalKey} />
        </Row>
      }
      actions={
        upload?.status === 'failed' && (
          <RetryButton
            label="Retry"
            aria-label={`Retry upload of ${song.title}`}
            variant="text"
            onPress={() => dispatch(retryPdfUpload(song.id)).catch(showError)}
          />
        )
      }
      onPress={() => navigation.navigate('SongDetail', { songId: song.id })}
    >
      {pastUse && <Caption $font="regular">{pastUse}</Caption>}
      <Row>
        {upload ? (
          <Badge label={describeUpload(upload)} tone="warning" />
        ) : (
          <SyncMark recordId={song.id} />
        )}
      </Row>
    </ListRow>
  );
});
