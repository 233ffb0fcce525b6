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

export const nativeDevice: Device = {
  storage,
  keychain,
  network,
  appLifecycle,
  keepAwake,
  shareSheet,
  links,
  splashScreen,
  generateUuid: () => generateUuid(),
  getTimeZone,
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
