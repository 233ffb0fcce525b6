import { useEffect } from 'react';

import { getPedalDirection } from '../../services/device/getPedalDirection';
import type { PedalInputProps } from '../../services/device/types';

export function PedalInput({ onPress }: PedalInputProps): null {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const direction = getPedalDirection(event.key);
      if (direction) {
        event.preventDefault();
        if (!event.repeat) {
          onPress(direction);
        }
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [onPress]);

  return null;
}
