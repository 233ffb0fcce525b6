import { randomUUID } from 'node:crypto';

import type { Device } from '../../services/device/types';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeKeychain } from './FakeKeychain';
import { FakeNetwork } from './FakeNetwork';
import { FakeStorage } from './FakeStorage';
import {
  FakeKeepAwake,
  FakeLinks,
  FakeShareSheet,
  FakeSplashScreen,
} from './recordingFakes';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNotifications } from './FakeNotifications';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeMicrophone } from './FakeMicrophone';
import { FakePedal } from './FakePedal';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileStore } from './FakeFileStore';
import { FakePdfViewer } from './FakePdfViewer';

export { FakeFileStore, FakeKeychain, FakeStorage };

export interface FakeDevice extends Device {
  storage: FakeStorage;
  keychain: FakeKeychain;
  network: FakeNetwork;
  appLifecycle: FakeAppLifecycle;
  keepAwake: FakeKeepAwake;
  shareSheet: FakeShareSheet;
  links: FakeLinks;
  splashScreen: FakeSplashScreen;
  files: FakeFileStore;
  documentPicker: FakeDocumentPicker;
  pdfViewer: FakePdfViewer;
  microphone: FakeMicrophone;
  audioPlayer: FakeAudioPlayer;
  pedal: FakePedal;
  notifications: FakeNotifications;
}

/** To simulate a restart, pass the previous device's `storage`, `keychain` and `files`. */
export function createFakeDevice(
  overrides: Partial<FakeDevice> = {},
): FakeDevice {
  const pedal = new FakePedal();
  const files = overrides.files ?? new FakeFileStore();
  const pdfViewer = new FakePdfViewer(files);
  return {
    platform: 'ios',
    storage: new FakeStorage(),
    keychain: new FakeKeychain(),
    network: new FakeNetwork(),
    appLifecycle: new FakeAppLifecycle(),
    keepAwake: new FakeKeepAwake(),
    shareSheet: new FakeShareSheet(),
    links: new FakeLinks(),
    splashScreen: new FakeSplashScreen(),
    notifications: new FakeNotifications(),
    DateTimePicker: FakeDateTimePicker,
    microphone: new FakeMicrophone(),
    audioPlayer: new FakeAudioPlayer(),
    pedal,
    PedalInput: pedal.Input,
    files,
    documentPicker: new FakeDocumentPicker(files),
    pdfViewer,
    PdfView: pdfViewer.View,
    generateUuid: () => randomUUID(),
    getTimeZone: () => 'America/Chicago',
    setColorScheme: () => {},
    ...overrides,
  };
}
