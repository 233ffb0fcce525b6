import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '../../../contexts';

/** Keeps the display on while the enclosing screen has focus. */
export function useKeepAwake(): void {
  const { keepAwake } = useDevice();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
