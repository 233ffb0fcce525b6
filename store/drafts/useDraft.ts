import {
  type Dispatch,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { selectTables } from '../cache/selectors';
import { useAppStore } from '../hooks';
import { useDraftStorage } from './useDraftStorage';

/** Past this JSON length, a write on each keystroke would delay the next one. */
const LONG_DRAFT_LENGTH = 3000;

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
  const draftJson = useMemo(() => JSON.stringify(draft), [draft]);
  const isDirty = draftJson !== initialJson;
  const isLong = draftJson.length > LONG_DRAFT_LENGTH;

  const { putDraft, deleteDraft, flushDraft } = useDraftStorage(key);
  const persistedDraftRef = useRef(draft);
  useEffect(() => {
    if (draft !== persistedDraftRef.current) {
      persistedDraftRef.current = draft;
      if (isDirty) {
        putDraft(draft);
      } else {
        deleteDraft();
      }
      if (!isLong) {
        flushDraft();
      }
    }
  }, [deleteDraft, draft, flushDraft, isDirty, isLong, putDraft]);

  return {
    draft,
    dispatchDraft,
    isDirty,
    isRestored: storedDraft !== undefined,
    discardDraft: deleteDraft,
  };
}
