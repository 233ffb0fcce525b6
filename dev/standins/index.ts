import { v4 as generateUuid } from 'uuid';

import { appLifecycle } from '../../services/device/native/appLifecycle';
import { getTimeZone } from '../../services/device/native/timeZone';
import { createKeepAwake } from '../../services/device/createKeepAwake';
import type { Device } from '../../services/device/types';
import { recordEvent } from './events';
import { keychain } from './keychain';
import { network } from './network';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { DateTimePicker } from './DateTimePicker';
import { notifications } from './notifications';
import { audioPlayer } from './audioPlayer';
import { microphone } from './microphone';
import { PedalInput } from './PedalInput';
import { links } from './links';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { PdfView } from './PdfView';

/** `appLifecycle` runs in a browser unchanged. */
export function createBrowserDevice(): Device {
  return {
    platform: 'android',
    storage,
    keychain,
    network,
    appLifecycle,
    keepAwake: createKeepAwake(isActive =>
      recordEvent({ type: 'keepAwake', isActive }),
    ),
    shareSheet,
    links,
    splashScreen: { hide: async () => {} },
    notifications,
    DateTimePicker,
    microphone,
    audioPlayer,
    PedalInput,
    files,
    documentPicker,
    PdfView,
    generateUuid: () => generateUuid(),
    getTimeZone,
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
  };
}
