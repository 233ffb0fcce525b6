import {
  createContext,
  useContext,
  useImperativeHandle,
  type RefObject,
} from 'react';
import type { KeySetting } from '../../../model/chartKey';
import type { PedalDirection } from '../../../services/device/types';

export type PedalHandler = (direction: PedalDirection) => void;
export type MetronomeMode = 'off' | 'silent' | 'audible';

/** `isLiveKey` marks a key that was set by leading or following, which is never saved. */
export type ChosenKeySetting = KeySetting & { isLiveKey: boolean };

type StageState = {
  isFirstRender: boolean;
  pedalHandlerRef: RefObject<PedalHandler | null>;
  metronomeMode: MetronomeMode;
  setMetronomeMode: (mode: MetronomeMode) => void;
  /** The keys and capos that the player has chosen, by setlist row or song. */
  keySettings: Record<string, ChosenKeySetting>;
  setKeySettings: (keySettings: Record<string, ChosenKeySetting>) => void;
};

export const StageContext = createContext<StageState | null>(null);

export function useStage(): StageState {
  const stage = useContext(StageContext);
  if (!stage) {
    throw new Error('useStage requires a Stage ancestor');
  }
  return stage;
}

/** Sends pedal presses to `handler` while the calling component is mounted. */
export function usePedal(handler: PedalHandler): void {
  useImperativeHandle(useStage().pedalHandlerRef, () => handler);
}
