import { Share } from 'react-native';

import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  async shareText(text, title) {
    // Android reads the email subject from title, iOS from subject.
    await Share.share({ message: text, title }, { subject: title });
  },
};
