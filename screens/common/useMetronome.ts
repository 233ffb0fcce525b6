import { useEffect, useState } from 'react';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useDevice } from '../../contexts';
import type { Meter } from '../../music';
import { startMetronome } from './startMetronome';
import { useIsScreenActive } from './useIsScreenActive';

export type MetronomeOptions = Meter & {
  isRunning: boolean;
  isSoundOn: boolean;
};

/**
 * Runs a metronome while its screen is active, and returns the current beat of
 * the bar, or `null` while it is not running. Its component renders on every beat.
 */
export function useMetronome({
  bpm,
  beatsPerBar,
  isRunning,
  isSoundOn,
}: MetronomeOptions): number | null {
  const { audioPlayer } = useDevice();
  const showToast = useShowToast();
  const isScreenActive = useIsScreenActive();
  const [beatIndex, setBeatIndex] = useState<number | null>(null);

  useEffect(() => {
    if (!isRunning || !isScreenActive) {
      return undefined;
    }
    const stopMetronome = startMetronome({
      meter: { bpm, beatsPerBar },
      audioPlayer: isSoundOn ? audioPlayer : null,
      onBeat: setBeatIndex,
      onSoundError: () =>
        showToast({ message: "Couldn't play the click.", isError: true }),
    });
    return () => {
      stopMetronome();
      setBeatIndex(null);
    };
  }, [
    audioPlayer,
    beatsPerBar,
    bpm,
    isRunning,
    isScreenActive,
    isSoundOn,
    showToast,
  ]);

  return beatIndex;
}
