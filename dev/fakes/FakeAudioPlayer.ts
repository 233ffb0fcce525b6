import type { AudioPlayer, Playback } from '../../services/device/types';

export class FakePlayback implements Playback {
  isPlaying = true;
  private readonly startTime = Date.now();

  constructor(readonly wavBytes: Uint8Array) {}

  /** Follows `Date.now()`, and so Jest's fake timers. */
  async getPosition(): Promise<number> {
    return (Date.now() - this.startTime) / 1000;
  }

  stop(): void {
    this.isPlaying = false;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: FakePlayback[] = [];

  get isPlaying(): boolean {
    return this.playbacks.some(playback => playback.isPlaying);
  }

  async play(wavBytes: Uint8Array): Promise<Playback> {
    const playback = new FakePlayback(wavBytes);
    this.playbacks.push(playback);
    return playback;
  }
}
