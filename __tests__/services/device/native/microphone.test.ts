import { Platform } from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import { check, request, RESULTS } from 'react-native-permissions';

import { microphone } from '../../../../services/device/native/microphone';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-live-audio-stream', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function emitSamples(samples) {
  const [, listener] = LiveAudioStream.on.mock.lastCall;
  listener(Buffer.from(Int16Array.from(samples).buffer).toString('base64'));
}

test.each([
  ['android', 'android.permission.RECORD_AUDIO'],
  ['ios', 'ios.permission.MICROPHONE'],
])('on %s, requestPermission requests %s', async (platform, permission) => {
  Platform.OS = platform;

  expect(await microphone.requestPermission()).toBe(true);
  expect(request).toHaveBeenCalledWith(permission);
});

test.each([RESULTS.DENIED, RESULTS.BLOCKED, RESULTS.UNAVAILABLE])(
  'hasPermission is false for the status %s',
  async status => {
    check.mockResolvedValueOnce(status);

    expect(await microphone.hasPermission()).toBe(false);
  },
);

test('start records 16-bit mono in buffers of 2,048 samples', () => {
  microphone.start(() => {});

  expect(LiveAudioStream.init.mock.lastCall[0]).toMatchObject({
    sampleRate: microphone.sampleRate,
    channels: 1,
    bitsPerSample: 16,
    bufferSize: 4096,
  });
  expect(LiveAudioStream.start).toHaveBeenCalledTimes(1);
});

test('start delivers base64 PCM as floats', () => {
  const onChunk = jest.fn();
  microphone.start(onChunk);

  emitSamples([0, 16384, -32768]);

  expect(onChunk).toHaveBeenCalledWith(Float32Array.of(0, 0.5, -1));
});

test('stopping twice stops the recorder once', () => {
  const stopRecording = microphone.start(() => {});

  stopRecording();
  stopRecording();

  expect(LiveAudioStream.stop).toHaveBeenCalledTimes(1);
});

test('a buffer that arrives after stopping is dropped', () => {
  const onChunk = jest.fn();
  microphone.start(onChunk)();

  emitSamples([1, 2]);

  expect(onChunk).not.toHaveBeenCalled();
});
