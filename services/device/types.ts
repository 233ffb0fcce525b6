import type { ComponentType } from 'react';

import type { DocumentPicker, FileStore } from './fileTypes';
import type { PdfViewProps } from './pdf/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  /** Resolves with one entry per key in `keys`; a missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction, or rejects and writes none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Keychain {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface Network {
  /**
   * Calls `listener` with the current state, then on each change of network
   * (so values may repeat). A connection does not imply a reachable API.
   */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until every returned function has been called. */
  acquire(): () => void;
}

export interface ShareSheet {
  /** Resolves whether the user shares `text` or dismisses the sheet. */
  shareText(text: string, title?: string): Promise<void>;
}

export interface Links {
  /** Opens `url` in its app or the browser; rejects if neither can. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  teamId: string;
  serviceId: string | null;
};

export type NotificationTarget = Pick<
  LocalNotification,
  'teamId' | 'serviceId'
>;

export type Reminder = LocalNotification & {
  /** Milliseconds since the epoch. */
  fireAt: number;
};

export interface Notifications {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it; resolves true if permitted. */
  requestPermission(): Promise<boolean>;
  /** Has no effect without permission. */
  show(notification: LocalNotification): Promise<void>;
  /** Replaces all scheduled reminders. Those in the past are skipped. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes every shown notification and scheduled reminder. */
  clear(): Promise<void>;
  /** Also delivers a tap that preceded the call, such as at a cold start. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` for a date or `HH:mm` for a time, with no time zone. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export interface Microphone {
  readonly sampleRate: number;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it; resolves true if permitted. */
  requestPermission(): Promise<boolean>;
  /**
   * Delivers consecutive mono chunks of about 2,048 samples in [-1, 1] until
   * the returned function is called. Requires permission.
   */
  start(onChunk: (chunk: Float32Array) => void): () => void;
}

export interface Playback {
  /** Resolves with the position in the file, in seconds. */
  getPosition(): Promise<number>;
  stop(): void;
}

export interface AudioPlayer {
  /** Loops the WAV file `wavBytes`; resolves once playback has started. */
  play(wavBytes: Uint8Array): Promise<Playback>;
}

export type PedalDirection = 'forward' | 'back';

/** An invisible view that holds the keyboard focus while it is mounted. */
export type PedalInputProps = {
  /** Called once per press, however long the pedal is held. */
  onPress: (direction: PedalDirection) => void;
};

/** The native capabilities that the entry point injects into the app. */
export interface Device {
  platform: 'ios' | 'android';
  storage: KeyValueStorage;
  keychain: Keychain;
  network: Network;
  appLifecycle: AppLifecycle;
  keepAwake: KeepAwake;
  shareSheet: ShareSheet;
  links: Links;
  splashScreen: SplashScreen;
  notifications: Notifications;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  microphone: Microphone;
  audioPlayer: AudioPlayer;
  PedalInput: ComponentType<PedalInputProps>;
  files: FileStore;
  documentPicker: DocumentPicker;
  PdfView: ComponentType<PdfViewProps>;
  /** Returns a random version 4 UUID. */
  generateUuid(): string;
  /** Returns the IANA name of the device's time zone. */
  getTimeZone(): string;
  /** Sets the appearance of system UI in the app: keyboard, pickers, dialogs. */
  setColorScheme(colorScheme: 'dark' | 'light' | 'system'): void;
}
