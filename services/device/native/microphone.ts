import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type { Microphone } from '../types';

const SAMPLE_RATE = 44_100;
const SAMPLES_PER_CHUNK = 2048;
const INT16_RANGE = 32_768;
/** The Android source that has no gain control or noise suppression. */
const AUDIO_SOURCE_VOICE_RECOGNITION = 6;

function getPermission(): Permission {
  return Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.RECORD_AUDIO
    : PERMISSIONS.IOS.MICROPHONE;
}

function decodeChunk(base64Pcm: string): Float32Array {
  const samples = new Int16Array(toByteArray(base64Pcm).buffer);
  const chunk = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    chunk[index] = samples[index] / INT16_RANGE;
  }
  return chunk;
}

export const microphone: Microphone = {
  sampleRate: SAMPLE_RATE,
  hasPermission: async () => (await check(getPermission())) === RESULTS.GRANTED,
  requestPermission: async () =>
    (await request(getPermission())) === RESULTS.GRANTED,
  start(onChunk) {
    let isRecording = true;
    LiveAudioStream.init({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
      bufferSize: SAMPLES_PER_CHUNK * Int16Array.BYTES_PER_ELEMENT,
      audioSource: AUDIO_SOURCE_VOICE_RECOGNITION,
      // Required by the library's types, and unused.
      wavFile: '',
    });
    // This replaces the previous listener.
    LiveAudioStream.on('data', base64Pcm => {
      if (isRecording) {
        onChunk(decodeChunk(base64Pcm));
      }
    });
    LiveAudioStream.start();
    return () => {
      if (isRecording) {
        isRecording = false;
        // Not awaited: the promise never settles on Android.
        LiveAudioStream.stop();
      }
    };
  },
};
