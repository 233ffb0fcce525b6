import type { LocalNotification } from '../../services/device/types';

export type StandInEvent =
  | { type: 'saveFile'; name: string; text: string }
  | { type: 'openSettings' }
  | { type: 'microphone'; isRecording: boolean }
  | { type: 'playback'; isPlaying: boolean }
  | { type: 'notification'; notification: LocalNotification }
  | { type: 'shareText'; text: string }
  | { type: 'openUrl'; url: string }
  | { type: 'keepAwake'; isActive: boolean };

declare global {
  interface Window {
    /** Every effect of the stand-ins since page load, for end-to-end tests. */
    standInEvents?: StandInEvent[];
  }
}

export function recordEvent(event: StandInEvent): void {
  window.standInEvents ??= [];
  window.standInEvents.push(event);
}
