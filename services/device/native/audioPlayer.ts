import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Sound from 'react-native-sound';

import type { AudioPlayer } from '../types';

const LOOP_FOREVER = -1;

let playbackCount = 0;

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(encodeURI(`file://${path}`), '', error => {
      if (error) {
        reject(
          new Error(`Sound could not load ${path}: ${JSON.stringify(error)}`),
        );
      } else {
        resolve(sound);
      }
    });
  });
}

export const audioPlayer: AudioPlayer = {
  async play(wavBytes) {
    // The previous playback may still be reading its own file.
    const path = `${CachesDirectoryPath}/playback-${playbackCount++}.wav`;
    await writeFile(path, fromByteArray(wavBytes), 'base64');

    // The microphone leaves the iOS audio session in Record and Measurement.
    Sound.setCategory('Playback', false);
    Sound.setMode('Default');
    const sound = await loadSound(path);
    sound.setNumberOfLoops(LOOP_FOREVER);
    sound.play();

    return {
      // A released sound never calls back.
      getPosition: () =>
        new Promise(resolve =>
          sound.isLoaded() ? sound.getCurrentTime(resolve) : resolve(0),
        ),
      stop() {
        if (sound.isLoaded()) {
          sound.release();
          // The system eventually purges a cache file that fails to delete.
          unlink(path).catch(() => {});
        }
      },
    };
  },
};
