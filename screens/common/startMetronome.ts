import { createClickTrack, getBeatIndex, type Meter } from '../../music';
import type { AudioPlayer, Playback } from '../../services/device/types';

/** Lets a dragged slider settle before a click track is generated for its tempo. */
const SOUND_START_DELAY_MS = 120;

type Options = {
  meter: Meter;
  /** `null` for a silent metronome. */
  audioPlayer: AudioPlayer | null;
  onBeat: (beatIndex: number) => void;
  /** Called when playback cannot start; the beat then continues in silence. */
  onSoundError: () => void;
};

/**
 * Starts a metronome and returns the function that stops it. The clicks are in
 * an audio file, so a late timer can delay `onBeat` but never a click.
 */
export function startMetronome({
  meter,
  audioPlayer,
  onBeat,
  onSoundError,
}: Options): () => void {
  const beatDurationMs = 60_000 / meter.bpm;
  let firstBeatTime = Date.now();
  let playback: Playback | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function reportBeat(): void {
    const elapsedMs = Math.max(0, Date.now() - firstBeatTime);
    onBeat(getBeatIndex(elapsedMs / 1000, meter));
    const nextBeatDelayMs = beatDurationMs - (elapsedMs % beatDurationMs);
    timer = setTimeout(reportBeat, Math.ceil(nextBeatDelayMs));
    playback?.getPosition().then(positionSeconds => {
      firstBeatTime = Date.now() - positionSeconds * 1000;
    });
  }

  async function startSound(player: AudioPlayer): Promise<void> {
    playback = await player
      .play(createClickTrack(meter).wavBytes)
      .catch(() => undefined);
    if (isStopped) {
      playback?.stop();
      return;
    }
    if (!playback) {
      onSoundError();
    }
    firstBeatTime = Date.now();
    reportBeat();
  }

  if (audioPlayer) {
    timer = setTimeout(() => startSound(audioPlayer), SOUND_START_DELAY_MS);
  } else {
    reportBeat();
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
    playback?.stop();
  };
}
