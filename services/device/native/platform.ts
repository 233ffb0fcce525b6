import { getSystemName } from 'react-native-device-info';

import type { Device } from '../types';

export function getPlatform(): Device['platform'] {
  // Apple devices report "iOS" or "iPadOS".
  return getSystemName() === 'Android' ? 'android' : 'ios';
}
