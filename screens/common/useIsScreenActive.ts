import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../../contexts';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appLifecycle } = useDevice();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  const isForeground = useSyncExternalStore(subscribe, () =>
    appLifecycle.isForeground(),
  );
  return isFocused && isForeground;
}
