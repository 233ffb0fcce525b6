import { Appearance } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { Device } from '../types';
import { appLifecycle } from './appLifecycle';
import { keepAwake } from './keepAwake';
import { keychain } from './keychain';
import { links } from './links';
import { network } from './network';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { getTimeZone } from './timeZone';
import { DateTimePicker } from './DateTimePicker';
import { createNotifications } from './notifications';
import { getPlatform } from './platform';
import { audioPlayer } from './audioPlayer';
import { microphone } from './microphone';
import { PedalInput } from './PedalInput';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { PdfView } from './PdfView';

export function createNativeDevice(): Device {
  return {
    platform: getPlatform(),
    storage,
    keychain,
    network,
    appLifecycle,
    keepAwake,
    shareSheet,
    links,
    splashScreen,
    notifications: createNotifications(),
    DateTimePicker,
    microphone,
    audioPlayer,
    PedalInput,
    files,
    documentPicker,
    PdfView,
    generateUuid: () => generateUuid(),
    getTimeZone,
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(
        colorScheme === 'system' ? 'unspecified' : colorScheme,
      ),
  };
}
