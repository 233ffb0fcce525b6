import type { ShareSheet } from '../../services/device/types';
import { recordEvent } from './events';
import { showToast } from './toast';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    recordEvent({ type: 'shareText', text });
    if (!navigator.webdriver) {
      await navigator.clipboard.writeText(text);
      showToast('Copied. On a phone, this opens the share sheet.');
    }
  },
};
