import type { Microphone } from '../../services/device/types';
import { recordEvent } from './events';

const SAMPLE_RATE = 44_100;

const CONSTRAINTS = {
  audio: {
    autoGainControl: false,
    echoCancellation: false,
    noiseSuppression: false,
  },
};

/** Joins the 128-sample blocks of Web Audio into chunks of 2,048. */
const PROCESSOR_SOURCE = `
  registerProcessor('chunks', class extends AudioWorkletProcessor {
    chunk = new Float32Array(2048);
    offset = 0;
    process([[block = []]]) {
      this.chunk.set(block, this.offset);
      this.offset += block.length;
      if (this.offset === this.chunk.length) {
        this.port.postMessage(this.chunk);
        this.offset = 0;
      }
      return true;
    }
  });
`;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function openRecording(
  onChunk: (chunk: Float32Array) => void,
): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const processor = new AudioWorkletNode(context, 'chunks', {
    numberOfOutputs: 0,
  });
  processor.port.onmessage = event => onChunk(event.data);
  context.createMediaStreamSource(stream).connect(processor);
  return () => {
    stopStream(stream);
    context.close();
  };
}

export const microphone: Microphone = {
  sampleRate: SAMPLE_RATE,
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  },
  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return true;
    } catch {
      return false;
    }
  },
  start(onChunk) {
    let isRecording = true;
    const recording = openRecording(chunk => isRecording && onChunk(chunk));
    recordEvent({ type: 'microphone', isRecording });
    return () => {
      if (isRecording) {
        isRecording = false;
        recordEvent({ type: 'microphone', isRecording });
        recording.then(closeRecording => closeRecording());
      }
    };
  },
};
