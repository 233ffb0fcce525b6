import {
  type Dispatch,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { deleteRow, putRow } from '../../services/sync/tables';
import { selectTables } from '../cache/selectors';
import { applyLocalChange } from '../cache/thunks';
import { useAppDispatch, useAppStore } from '../hooks';

export interface DraftControls<Draft, Action> {
  draft: Draft;
  dispatchDraft: Dispatch<Action>;
  /** Whether `draft` differs from `initialDraft`. */
  isDirty: boolean;
  /** Whether `draft` was read from storage at mount. */
  isRestored: boolean;
  /** Deletes the stored draft. The next change stores it again. */
  discardDraft: () => void;
}

/**
 * A `useReducer` whose JSON state is persisted under `draftKey`, so that it
 * survives a killed app. `draftKey` and `initialDraft` are read at mount.
 */
export function useDraft<Draft, Action>(
  draftKey: string,
  reducer: (draft: Draft, action: Action) => Draft,
  initialDraft: Draft,
): DraftControls<Draft, Action> {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [{ key, initialJson, storedDraft }] = useState(() => ({
    key: draftKey,
    initialJson: JSON.stringify(initialDraft),
    storedDraft: selectTables(store.getState()).drafts[draftKey] as
      Draft | undefined,
  }));
  const [draft, dispatchDraft] = useReducer(
    reducer,
    storedDraft ?? initialDraft,
  );
  const isDirty = useMemo(
    () => JSON.stringify(draft) !== initialJson,
    [draft, initialJson],
  );

  const persistedDraftRef = useRef(draft);
  useEffect(() => {
    if (draft !== persistedDraftRef.current) {
      persistedDraftRef.current = draft;
      const change = isDirty
        ? putRow('drafts', key, draft)
        : deleteRow('drafts', key);
      dispatch(applyLocalChange(change));
    }
  }, [dispatch, draft, isDirty, key]);

  const discardDraft = useCallback(() => {
    dispatch(applyLocalChange(deleteRow('drafts', key)));
  }, [dispatch, key]);

  return {
    draft,
    dispatchDraft,
    isDirty,
    isRestored: storedDraft !== undefined,
    discardDraft,
  };
}
