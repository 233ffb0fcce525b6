import { useEffect, useSyncExternalStore } from 'react';

let openSheetCount = 0;
const listeners = new Set<() => void>();

function addToCount(difference: number): void {
  openSheetCount += difference;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    addToCount(1);
    return () => addToCount(-1);
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openSheetCount > 0);
}
