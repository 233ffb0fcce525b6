import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';
import { formatSetlistText } from '../../../model/serviceText';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongsById } from '../../../store/songs/selectors';
import {
  selectMembersById,
  selectTimeZone,
} from '../../../store/teams/selectors';

export function ShareButton({ service }: { service: Service }): ReactElement {
  const { shareSheet } = useDevice();
  const showToast = useShowToast();
  const timeZone = useAppSelector(selectTimeZone);
  const songsById = useAppSelector(selectSongsById);
  const membersById = useAppSelector(selectMembersById);

  function shareSetlist(): void {
    const text = formatSetlistText(service, {
      timeZone,
      songsById,
      membersById,
    });
    shareSheet
      .shareText(text, service.title)
      .catch(() =>
        showToast({
          message: "Couldn't open sharing. Try again.",
          isError: true,
        }),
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
