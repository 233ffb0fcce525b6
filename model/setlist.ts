import { applyAssignmentChange, hasAssignment } from './assignments';
import { matchKeyMode } from './chartKey';
import { getStartTime } from './services';
import type {
  Assignment,
  Role,
  Service,
  SetlistItem,
  SongSummary,
} from './types';

type Items = readonly SetlistItem[];

export function removeItem(items: Items, itemId: string): SetlistItem[] {
  return items.filter(item => item.id !== itemId);
}

/** Puts `item` at `index`, replacing a row with the same id. */
export function insertItem(
  items: Items,
  item: SetlistItem,
  index: number,
): SetlistItem[] {
  const others = removeItem(items, item.id);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

export function moveItem(
  items: Items,
  itemId: string,
  index: number,
): SetlistItem[] {
  const item = items.find(({ id }) => id === itemId);
  return item ? insertItem(items, item, index) : [...items];
}

export function updateItem(
  items: Items,
  itemId: string,
  getFields: (item: SetlistItem) => Partial<SetlistItem>,
): SetlistItem[] {
  return items.map(item =>
    item.id === itemId ? { ...item, ...getFields(item) } : item,
  );
}

function getLeads(assignments: readonly Assignment[]): Assignment[] {
  return assignments.filter(({ role }) => role === 'lead');
}

/** Gives every row `assignments`. If they name no lead, each row but `sourceItemId` keeps its own. */
export function assignEveryItem(
  items: Items,
  sourceItemId: string,
  assignments: readonly Assignment[],
): SetlistItem[] {
  const hasLead = getLeads(assignments).length > 0;
  return items.map(item => ({
    ...item,
    assignments:
      hasLead || item.id === sourceItemId
        ? [...assignments]
        : [...getLeads(item.assignments), ...assignments],
  }));
}

/**
 * Returns the key of `song` in the latest of `services` (sorted by start) that
 * starts before `startTime`, else in the first later one, else undefined.
 */
export function getLastUsedKey(
  song: SongSummary,
  services: readonly Service[],
  startTime: number,
): string | undefined {
  const usable = services.filter(({ status }) => status !== 'cancelled');
  const earlier = usable.filter(service => getStartTime(service) < startTime);
  const service = earlier.at(-1) ?? usable.at(0);
  const item = service?.items.find(({ songId }) => songId === song.id);
  return item && matchKeyMode(item.key, song.originalKey);
}

/** Gives each of `items` the assignments that it had in `previousItems`. */
export function restoreAssignments(
  items: Items,
  previousItems: Items,
): SetlistItem[] {
  return items.map(item => {
    const { assignments } =
      previousItems.find(({ id }) => id === item.id) ?? item;
    return { ...item, assignments };
  });
}

/** Returns whether `item` gives a role of `band` only to people outside that band. */
function isRoleOverridden(
  item: SetlistItem,
  band: readonly Assignment[],
  role: Role,
): boolean {
  const holders = item.assignments.filter(
    assignment => assignment.role === role,
  );
  return (
    band.some(assignment => assignment.role === role) &&
    holders.length > 0 &&
    !holders.some(holder => hasAssignment(band, holder))
  );
}

/** Applies the difference between `before` and `after` to the band, and to each row in the roles that it does not override. */
export function changeBand(
  { bandAssignments, items }: Service,
  before: readonly Assignment[],
  after: readonly Assignment[],
): Pick<Service, 'bandAssignments' | 'items'> {
  return {
    bandAssignments: applyAssignmentChange(bandAssignments, before, after),
    items: items.map(item => {
      const rowBand = after.filter(
        ({ role }) => !isRoleOverridden(item, before, role),
      );
      return {
        ...item,
        assignments: applyAssignmentChange(item.assignments, before, rowBand),
      };
    }),
  };
}
