import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { type Change, deleteRow, putRow } from '../../services/sync/tables';
import { applyLocalChange, commitChanges } from '../cache/thunks';
import { useAppStore } from '../hooks';
import { reportStorageFailure } from '../sync/thunks';
import type { AppStore, AppThunk } from '../types';

/** The longest that a change waits for its write, and so the most that a crash loses. */
export const DRAFT_WRITE_DELAY_MS = 500;

interface DraftStorage {
  /** Schedules a write, which replaces a pending one. */
  putDraft: (draft: unknown) => void;
  /** Deletes the stored draft and cancels a pending write. */
  deleteDraft: () => void;
  flushDraft: () => void;
}

/** A team switch unmounts the editor, so its last write can be for a team that is not active. */
function writeDraftChange(teamId: string, change: Change): AppThunk {
  return (dispatch, getState) =>
    getState().session.activeTeamId === teamId
      ? dispatch(applyLocalChange(change))
      : dispatch(commitChanges(teamId, () => [change])).catch(error =>
          dispatch(reportStorageFailure(error)),
        );
}

function createDraftStorage(store: AppStore, key: string): DraftStorage {
  const teamId = store.getState().session.activeTeamId;
  let pendingChange: Change | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushDraft(): void {
    const change = pendingChange;
    pendingChange = null;
    clearTimeout(timer);
    timer = undefined;
    if (change && teamId) {
      store.dispatch(writeDraftChange(teamId, change));
    }
  }

  function putDraft(draft: unknown): void {
    pendingChange = putRow('drafts', key, draft);
    timer ??= setTimeout(flushDraft, DRAFT_WRITE_DELAY_MS);
  }

  function deleteDraft(): void {
    pendingChange = deleteRow('drafts', key);
    flushDraft();
  }

  return { putDraft, deleteDraft, flushDraft };
}

function subscribeToLifecycle(listener: () => void): AppThunk<() => void> {
  return (_dispatch, _getState, { device }) =>
    device.appLifecycle.subscribe(listener);
}

/** Storage for the draft under `key`, flushed on background, screen blur and unmount. */
export function useDraftStorage(key: string): DraftStorage {
  const store = useAppStore();
  const navigation = useContext(NavigationContext);
  const storage = useMemo(() => createDraftStorage(store, key), [store, key]);
  const { flushDraft } = storage;

  useEffect(
    () => store.dispatch(subscribeToLifecycle(flushDraft)),
    [store, flushDraft],
  );
  useEffect(
    () => navigation?.addListener('blur', flushDraft),
    [navigation, flushDraft],
  );
  useEffect(() => flushDraft, [flushDraft]);

  return storage;
}
