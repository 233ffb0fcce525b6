import type { Links } from '../../services/device/types';
import { recordEvent } from './events';
import { showToast } from './toast';

export const links: Links = {
  async openUrl(url) {
    recordEvent({ type: 'openUrl', url });
    if (!navigator.webdriver) {
      window.open(url, '_blank', 'noopener');
    }
  },
  async openSettings() {
    recordEvent({ type: 'openSettings' });
    showToast(
      "On a phone, this opens Settings. Use the browser's site settings.",
    );
  },
};
