import { useCallback, useMemo, useState } from 'react';
import {
  groupImportEntries,
  moveToLibrary,
  type ImportEntry,
  type ImportGroups,
  type ValidEntry,
} from '../../../model/songImport';
import { useAppStore } from '../../../store/hooks';
import { selectSongs } from '../../../store/songs/selectors';

type ImportSelection = {
  groups: ImportGroups;
  selectedIds: ReadonlySet<number>;
  selectedEntries: ValidEntry[];
  setSelection: (entryIds: number[], isSelected: boolean) => void;
  setKey: (entryId: number, key: string) => void;
  /** Deselects entries that were saved, and lists them as in the library. */
  markSaved: (entryIds: number[]) => void;
};

/** The user's choices in the review. New songs start selected, and duplicates do not. */
export function useImportSelection(entries: ImportEntry[]): ImportSelection {
  const store = useAppStore();
  // Grouped once, so that rows do not move while the user reads them or as the import saves.
  const [groups, setGroups] = useState(() =>
    groupImportEntries(entries, selectSongs(store.getState())),
  );
  const [selectedIds, setSelectedIds] = useState(
    () => new Set(groups.found.map(({ id }) => id)),
  );

  const setSelection = useCallback(
    (entryIds: number[], isSelected: boolean) => {
      setSelectedIds(currentIds => {
        const ids = new Set(currentIds);
        entryIds.forEach(id => (isSelected ? ids.add(id) : ids.delete(id)));
        return ids;
      });
    },
    [],
  );

  const setKey = useCallback((entryId: number, originalKey: string) => {
    const updateEntry = (entry: ValidEntry): ValidEntry =>
      entry.id === entryId
        ? {
            ...entry,
            song: { ...entry.song, originalKey, isKeyGuessed: false },
          }
        : entry;
    setGroups(({ found, inLibrary, repeated, failed }) => ({
      found: found.map(updateEntry),
      inLibrary: inLibrary.map(updateEntry),
      repeated: repeated.map(updateEntry),
      failed,
    }));
  }, []);

  function markSaved(entryIds: number[]): void {
    setSelection(entryIds, false);
    setGroups(currentGroups => moveToLibrary(currentGroups, entryIds));
  }

  const selectedEntries = useMemo(
    () =>
      [...groups.found, ...groups.inLibrary, ...groups.repeated].filter(
        ({ id }) => selectedIds.has(id),
      ),
    [groups, selectedIds],
  );

  return {
    groups,
    selectedIds,
    selectedEntries,
    setSelection,
    setKey,
    markSaved,
  };
}
