import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
}));

// Only the native module is replaced, so the library's JavaScript runs.
const nativeSound = {
  getDirectories: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setCategory: jest.fn(),
  setMode: jest.fn(),
  prepare: jest.fn((path, key, options, callback) =>
    setImmediate(callback, null, {}),
  ),
  setNumberOfLoops: jest.fn(),
  play: jest.fn(),
  getCurrentTime: (key, callback) => callback(1.5, true),
  release: jest.fn(),
};
NativeModules.RNSound = nativeSound;
const {
  audioPlayer,
} = require('../../../../services/device/native/audioPlayer');

const WAV_BYTES = Uint8Array.from(Buffer.from('RIFF'));

beforeEach(() => jest.clearAllMocks());

test('play loops the bytes from a cache file', async () => {
  await audioPlayer.play(WAV_BYTES);

  const [path, ...content] = writeFile.mock.lastCall;
  const [url, key] = nativeSound.prepare.mock.lastCall;
  expect(content).toEqual(['UklGRg==', 'base64']);
  expect(url).toBe(`file://${path}`);
  expect(nativeSound.setNumberOfLoops).toHaveBeenCalledWith(key, -1);
  expect(nativeSound.play).toHaveBeenCalledWith(key, expect.any(Function));
});

test('play restores the audio session that the microphone changed', async () => {
  await audioPlayer.play(WAV_BYTES);

  expect(nativeSound.setCategory).toHaveBeenCalledWith('Playback', false);
  expect(nativeSound.setMode).toHaveBeenCalledWith('Default');
});

test('play rejects when the file does not load', async () => {
  nativeSound.prepare.mockImplementationOnce((path, key, options, callback) =>
    callback({ code: -1 }),
  );

  await expect(audioPlayer.play(WAV_BYTES)).rejects.toThrow('could not load');
});

test('getPosition resolves with the seconds that the player reports', async () => {
  const playback = await audioPlayer.play(WAV_BYTES);

  expect(await playback.getPosition()).toBe(1.5);
});

test('getPosition still resolves after stop', async () => {
  const playback = await audioPlayer.play(WAV_BYTES);

  playback.stop();

  expect(await playback.getPosition()).toBe(0);
});

test('stop releases the player and deletes its file', async () => {
  const playback = await audioPlayer.play(WAV_BYTES);

  playback.stop();

  expect(nativeSound.release).toHaveBeenCalledTimes(1);
  expect(unlink).toHaveBeenCalledWith(writeFile.mock.lastCall[0]);
});
