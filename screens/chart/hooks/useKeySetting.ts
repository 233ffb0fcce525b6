import {
  getOpeningKeySetting,
  matchKeyMode,
  type KeySetting,
} from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import { isSameKey, spellKey, stepKey } from '../../../music';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectChartPrefs } from '../../../store/preferences/selectors';
import { updateChartPrefs } from '../../../store/preferences/thunks';
import type { SetlistRow } from '../setlist/types';
import { useAccidentalPref } from './useAccidentalPref';

export type KeyControl = {
  /** With the key spelled as the player prefers. */
  setting: KeySetting;
  originalKey: string;
  serviceKey: string | undefined;
  resetLabel: string;
  canReset: boolean;
  change: (change: Partial<KeySetting>) => void;
  step: (semitones: number) => void;
  reset: () => void;
};

/** The player's key and capo. They stay on the device and never change a shared record. */
export function useKeySetting(
  { id, originalKey }: Song,
  row: SetlistRow | undefined,
): KeyControl {
  const dispatch = useAppDispatch();
  const accidentalPref = useAccidentalPref();
  const prefs = useAppSelector(state => selectChartPrefs(state, id));
  const serviceKey = row && matchKeyMode(row.item.key, originalKey);
  const resetKey = serviceKey ?? originalKey;
  // A new service key gives a new id, which discards the player's earlier choice.
  const settingId = `${row?.item.id}:${serviceKey}`;
  const { key, capo } =
    row?.keySettings[settingId] ??
    getOpeningKeySetting(originalKey, prefs, serviceKey);

  function change(changedFields: Partial<KeySetting>): void {
    const setting = { key, capo, ...changedFields };
    row?.onKeySettingsChange({ ...row.keySettings, [settingId]: setting });
    dispatch(
      updateChartPrefs(id, { lastKey: setting.key, capo: setting.capo }),
    );
  }

  return {
    setting: { key: spellKey(key, accidentalPref), capo },
    originalKey,
    serviceKey,
    resetLabel: serviceKey ? 'Reset to service key' : 'Reset to original key',
    canReset: !isSameKey(key, resetKey),
    change,
    step: semitones => change({ key: stepKey(key, semitones) }),
    reset: () => change({ key: resetKey }),
  };
}
