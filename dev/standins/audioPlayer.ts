import type { AudioPlayer } from '../../services/device/types';
import { recordEvent } from './events';

export const audioPlayer: AudioPlayer = {
  async play(wavBytes) {
    const url = URL.createObjectURL(
      new Blob([wavBytes.slice()], { type: 'audio/wav' }),
    );
    const audio = new Audio(url);
    audio.loop = true;
    await audio.play();
    recordEvent({ type: 'playback', isPlaying: true });
    return {
      getPosition: async () => audio.currentTime,
      stop() {
        audio.pause();
        URL.revokeObjectURL(url);
        recordEvent({ type: 'playback', isPlaying: false });
      },
    };
  },
};
