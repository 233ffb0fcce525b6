import { Share } from 'react-native';

import { shareSheet } from '../../../../services/device/native/shareSheet';

test('shareText passes the title as the subject on both platforms', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('1. Dawn (G)', 'Sunday');

  expect(Share.share).toHaveBeenCalledWith(
    { message: '1. Dawn (G)', title: 'Sunday' },
    { subject: 'Sunday' },
  );
});
