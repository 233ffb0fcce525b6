import { getOpeningKeySetting, type KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectChartPrefs } from '../../../store/preferences/selectors';
import { updateChartPrefs } from '../../../store/preferences/thunks';

/** The player's key and capo. They are saved on the device and never change the song. */
export function useKeySetting(
  song: Song,
): [KeySetting, (change: Partial<KeySetting>) => void] {
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(state => selectChartPrefs(state, song.id));
  const keySetting = getOpeningKeySetting(song.originalKey, prefs);

  function changeKeySetting(change: Partial<KeySetting>): void {
    const { key, capo } = { ...keySetting, ...change };
    dispatch(updateChartPrefs(song.id, { lastKey: key, capo }));
  }

  return [keySetting, changeKeySetting];
}
