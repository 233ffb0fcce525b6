import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { formatSetlistText } from '../../../model/serviceText';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongsById } from '../../../store/songs/selectors';
import {
  selectMembersById,
  selectTimeZone,
} from '../../../store/teams/selectors';
import { useShareText } from '../../common/useShareText';

export function ShareButton({ service }: { service: Service }): ReactElement {
  const shareText = useShareText();
  const timeZone = useAppSelector(selectTimeZone);
  const songsById = useAppSelector(selectSongsById);
  const membersById = useAppSelector(selectMembersById);

  function shareSetlist(): void {
    shareText(
      formatSetlistText(service, { timeZone, songsById, membersById }),
      service.title,
    );
  }

  return (
    <IconButton
      icon="export-variant"
      label="Share setlist"
      onPress={shareSetlist}
    />
  );
}
