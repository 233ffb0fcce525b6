import type { ReactElement } from 'react';
import { KeyGrid, type KeyCaption } from '../../../components/KeyGrid';
import { Sheet } from '../../../components/sheet/Sheet';
import { matchKeyMode } from '../../../model/chartKey';
import { getSongTitle } from '../../../model/serviceText';
import { updateItem } from '../../../model/setlist';
import type { Service, SetlistItem } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLastUsedKey } from '../../../store/schedule/selectors';
import { selectSong } from '../../../store/songs/selectors';
import { useAccidentalPref } from '../../chart/hooks/useAccidentalPref';
import { useEditService } from './useEditService';

type Props = { service: Service; item: SetlistItem; onClose: () => void };

export function RowKeySheet({ service, item, onClose }: Props): ReactElement {
  const editService = useEditService(service.id);
  const accidentalPref = useAccidentalPref();
  const song = useAppSelector(state => selectSong(state, item.songId));
  const lastUsedKey = useAppSelector(
    state => song && selectLastUsedKey(state, song, service),
  );
  const captions: KeyCaption[] = [
    ...(song ? [{ key: song.originalKey, caption: 'original' }] : []),
    ...(lastUsedKey ? [{ key: lastUsedKey, caption: 'recent' }] : []),
  ];

  function chooseKey(key: string): void {
    onClose();
    if (key !== item.key) {
      editService(({ items }) => ({
        items: updateItem(items, item.id, () => ({ key })),
      }));
    }
  }

  return (
    <Sheet
      title={getSongTitle(song)}
      subtitle={
        song?.chartType === 'pdf'
          ? `PDF charts can't be transposed. The chart stays in ${song.originalKey} and names the key you choose.`
          : "Everyone's chart opens in this key."
      }
      onClose={onClose}
    >
      <KeyGrid
        value={matchKeyMode(item.key, song?.originalKey ?? item.key)}
        accidentalPref={accidentalPref}
        captions={captions}
        onChange={chooseKey}
      />
    </Sheet>
  );
}
