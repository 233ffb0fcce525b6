import type { Network } from '../../services/device/types';

export const network: Network = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const timer = setTimeout(notifyListener, 0);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
