import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

// iOS reports "inactive" under a permission prompt or Control Center, while
// the app is still on screen.
function isForeground(state: string | null): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForeground(AppState.currentState),
  subscribe(listener) {
    let wasForeground = isForeground(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForeground(state) !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
