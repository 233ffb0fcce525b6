import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts';
import { createPitchDetector, createPitchSmoother } from '../../music';
import { useIsScreenActive } from '../common/useIsScreenActive';

/** Listens while `isEnabled` and the screen is active. Returns Hz, or `null` without a clear pitch. */
export function usePitch(isEnabled: boolean): number | null {
  const { microphone, keepAwake } = useDevice();
  const isScreenActive = useIsScreenActive();
  const [frequencyHz, setFrequencyHz] = useState<number | null>(null);

  useEffect(() => {
    if (!isEnabled || !isScreenActive) {
      return undefined;
    }
    const detector = createPitchDetector(microphone.sampleRate);
    const smoothPitch = createPitchSmoother();
    const releaseScreen = keepAwake.acquire();
    const stopRecording = microphone.start(chunk =>
      setFrequencyHz(smoothPitch(detector.detectPitch(chunk))),
    );
    return () => {
      stopRecording();
      releaseScreen();
      setFrequencyHz(null);
    };
  }, [isEnabled, isScreenActive, keepAwake, microphone]);

  return frequencyHz;
}
