import type { ById } from './types';

export function getValues<Value>(valuesById: ById<Value>): Value[] {
  return Object.values(valuesById).filter(value => value !== undefined);
}

/** Groups `items` by `getKey`, keeping their order within each group. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): ById<Item[]> {
  const groups: Record<string, Item[]> = {};
  for (const item of items) {
    (groups[getKey(item)] ??= []).push(item);
  }
  return groups;
}
