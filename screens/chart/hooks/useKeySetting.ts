import {
  formatKeySetting,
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
import { useStage, type ChosenKeySetting } from '../stage/stageContext';
import { useAccidentalPref } from './useAccidentalPref';

export type KeyControl = {
  /** With the key spelled as the player prefers. */
  setting: KeySetting;
  /** True for a PDF chart, which stays in its original key without a capo. */
  isFixed: boolean;
  /** Such as "Capo 3 · Sounds in Bb". */
  summary: string;
  originalKey: string;
  serviceKey: string | undefined;
  resetLabel: string;
  canReset: boolean;
  /** True while this player's key changes reach followers. */
  isLeading: boolean;
  change: (change: Partial<KeySetting>) => void;
  step: (semitones: number) => void;
  reset: () => void;
  /** Moves to the key of the member who is leading. */
  follow: (leaderKey: string) => void;
};

/** The player's key and capo. They stay on the device and never change a shared record. */
export function useKeySetting(
  { id, originalKey, chartType }: Song,
  row: SetlistRow | undefined,
): KeyControl {
  const dispatch = useAppDispatch();
  const { keySettings, setKeySettings } = useStage();
  const accidentalPref = useAccidentalPref();
  const prefs = useAppSelector(state => selectChartPrefs(state, id));
  const serviceKey = row && matchKeyMode(row.item.key, originalKey);
  const resetKey = serviceKey ?? originalKey;
  // A new service key gives a new id, which discards the player's earlier choice.
  const settingId = `${row?.item.id ?? id}:${resetKey}`;
  const isFixed = chartType === 'pdf';
  const { key, capo } = isFixed
    ? { key: originalKey, capo: 0 }
    : (keySettings[settingId] ??
      getOpeningKeySetting(originalKey, prefs, serviceKey));
  const setting = { key: spellKey(key, accidentalPref), capo };
  const isLeading = row?.liveSet.mode === 'leading';
  const isOffKey = !isSameKey(key, resetKey);

  function applySetting(newSetting: ChosenKeySetting): void {
    setKeySettings({ ...keySettings, [settingId]: newSetting });
  }

  function changeSetting(changedFields: Partial<KeySetting>): void {
    const newSetting = { key, capo, ...changedFields };
    const isLiveKey = changedFields.key
      ? isLeading && !isSameKey(changedFields.key, resetKey)
      : (keySettings[settingId]?.isLiveKey ?? false);
    applySetting({ ...newSetting, isLiveKey });
    if (!isLiveKey) {
      dispatch(
        updateChartPrefs(id, {
          lastKey: newSetting.key,
          capo: newSetting.capo,
        }),
      );
    }
  }

  function followLeaderKey(leaderKey: string): void {
    // stepKey drops the leader's sharp or flat preference from the spelling.
    const newKey = stepKey(matchKeyMode(leaderKey, originalKey), 0);
    if (!isSameKey(newKey, key)) {
      const isLiveKey = !isSameKey(newKey, resetKey);
      applySetting({ key: isLiveKey ? newKey : resetKey, capo, isLiveKey });
    }
  }

  return {
    setting,
    isFixed,
    summary:
      isFixed && isOffKey
        ? `Chart is in ${setting.key} · Service key is ${spellKey(resetKey, accidentalPref)}`
        : formatKeySetting(setting),
    originalKey,
    serviceKey,
    resetLabel: serviceKey ? 'Reset to service key' : 'Reset to original key',
    canReset: isOffKey,
    isLeading,
    change: changeSetting,
    step: semitones => changeSetting({ key: stepKey(key, semitones) }),
    reset: () => changeSetting({ key: resetKey }),
    follow: followLeaderKey,
  };
}
