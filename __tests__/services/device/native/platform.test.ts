import { getSystemName } from 'react-native-device-info';

import { getPlatform } from '../../../../services/device/native/platform';

jest.mock('react-native-device-info', () => ({ getSystemName: jest.fn() }));

test.each([
  ['Android', 'android'],
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
])('maps the system name %s to %s', (systemName, expected) => {
  getSystemName.mockReturnValue(systemName);

  expect(getPlatform()).toBe(expected);
});
