import { Linking } from 'react-native';

import { links } from '../../../../services/device/native/links';

test('openUrl passes the URL to the system', async () => {
  await links.openUrl('https://youtu.be/abc');

  expect(Linking.openURL).toHaveBeenCalledWith('https://youtu.be/abc');
});

test('openSettings opens the settings of the app', async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
