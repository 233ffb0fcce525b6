import type { KeepAwake } from './types';

/** Adds reference counting to `setActive`, which is a single on/off switch. */
export function createKeepAwake(
  setActive: (isActive: boolean) => void,
): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      if (locks.size === 1) {
        setActive(true);
      }
      return () => {
        if (locks.delete(lock) && locks.size === 0) {
          setActive(false);
        }
      };
    },
  };
}
