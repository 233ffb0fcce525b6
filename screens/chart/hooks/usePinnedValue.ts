import { useState } from 'react';

type PinnedValue<Value> = {
  value: Value | undefined;
  isOutdated: boolean;
  update: () => void;
};

/**
 * Follows `latestValue`, but holds the previous value when `latestValue` goes
 * away, or until `update` is called when `canReplace` is false. An open chart
 * must never change under the player.
 */
export function usePinnedValue<Value>(
  latestValue: Value | undefined,
  canReplace: (pinnedValue: Value, latestValue: Value) => boolean = () => true,
): PinnedValue<Value> {
  const [pinnedValue, setPinnedValue] = useState(latestValue);
  const isOutdated =
    pinnedValue !== undefined &&
    latestValue !== undefined &&
    !canReplace(pinnedValue, latestValue);
  const value = isOutdated ? pinnedValue : (latestValue ?? pinnedValue);
  if (value !== pinnedValue) {
    setPinnedValue(value);
  }
  return { value, isOutdated, update: () => setPinnedValue(latestValue) };
}
