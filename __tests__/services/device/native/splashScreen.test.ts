import BootSplash from 'react-native-bootsplash';

import { splashScreen } from '../../../../services/device/native/splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('hide fades the splash screen out', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
