import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { keepAwake } from '../../../../services/device/native/keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('acquiring a lock activates keep-awake', () => {
  const release = keepAwake.acquire();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  release();
});

test('releasing the lock deactivates keep-awake', () => {
  keepAwake.acquire()();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
