import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { getSongIds } from '../../model/services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addSongsToService } from '../../store/schedule/thunks';
import { selectService } from '../../store/services/selectors';
import { SongPicker } from '../common/SongPicker';

export function AddSongsScreen({
  route,
}: StaticScreenProps<{ serviceId: string }>): ReactElement {
  const { serviceId } = route.params;
  const dispatch = useAppDispatch();
  const service = useAppSelector(state => selectService(state, serviceId));
  const includedSongIds = useMemo(
    () => (service ? getSongIds([service]) : []),
    [service],
  );
  return (
    <SongPicker
      includedSongIds={includedSongIds}
      onAdd={songIds => dispatch(addSongsToService(serviceId, songIds))}
    />
  );
}
