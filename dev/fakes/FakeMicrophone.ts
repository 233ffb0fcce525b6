import type { Microphone } from '../../services/device/types';

export class FakeMicrophone implements Microphone {
  readonly sampleRate = 44_100;
  isPermitted = true;
  private listener: ((chunk: Float32Array) => void) | null = null;

  get isRecording(): boolean {
    return this.listener !== null;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  start(onChunk: (chunk: Float32Array) => void): () => void {
    this.listener = onChunk;
    return () => {
      this.listener = null;
    };
  }

  /** Delivers `chunkCount` consecutive chunks of a sine; 0 Hz is silence. */
  emitTone(frequency: number, chunkCount = 10): void {
    const chunkLength = 2048;
    const phaseStep = (2 * Math.PI * frequency) / this.sampleRate;
    const samples = Float32Array.from(
      { length: chunkCount * chunkLength },
      (_, index) => 0.5 * Math.sin(index * phaseStep),
    );
    for (let offset = 0; offset < samples.length; offset += chunkLength) {
      this.listener?.(samples.slice(offset, offset + chunkLength));
    }
  }
}
