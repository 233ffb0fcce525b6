import fs from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../../dev/scripts/paths';
import { findChromium } from './chromium';

const SAMPLE_RATE = 44_100;

/** Encodes one second of a sine as 16-bit mono PCM, which loops cleanly at a whole `frequencyHz`. */
function createToneWav(frequencyHz: number): Buffer {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE },
    (_, index) =>
      12_000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

/** Returns `test.use` options under which Chromium's microphone plays a tone of `frequencyHz`. */
export function createToneOptions(frequencyHz: number) {
  const wavPath = path.join(BUILD_DIRECTORY, `tone-${frequencyHz}.wav`);
  if (!fs.existsSync(wavPath)) {
    fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
    fs.writeFileSync(wavPath, createToneWav(frequencyHz));
  }
  return {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-lcd-text',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${wavPath}`,
      ],
    },
  };
}
