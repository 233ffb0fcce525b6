import { useDeferredValue, useMemo, useState, type Dispatch } from 'react';
import { validateSong, type SongErrors } from '../../../model/songValidation';
import type { SongFields } from '../../../model/types';
import {
  getDraftFields,
  type SongDraft,
  type SongDraftAction,
  type SongTextField,
} from '../../../store/drafts/songDraft';

export type SongForm = {
  draft: SongDraft;
  dispatchDraft: Dispatch<SongDraftAction>;
  /** The chosen key, else the one inferred from the chords, else an empty string. */
  originalKey: string;
  /** Errors to show now. A text field's error waits for a blur or a save. */
  errors: SongErrors;
  setText: (field: SongTextField, text: string) => void;
  revealError: (field: keyof SongFields) => void;
  revealAllErrors: () => void;
};

/** Validates `draft` after the render that shows the keystroke. */
export function useSongForm(
  draft: SongDraft,
  dispatchDraft: Dispatch<SongDraftAction>,
): SongForm {
  const [revealedFields, setRevealedFields] = useState<string[] | 'all'>([
    'chartText',
    'tags',
  ]);
  const deferredDraft = useDeferredValue(draft);
  const fields = useMemo(() => getDraftFields(deferredDraft), [deferredDraft]);
  const errors = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(validateSong(fields)).filter(
          ([field]) =>
            revealedFields === 'all' || revealedFields.includes(field),
        ),
      ),
    [fields, revealedFields],
  );

  return {
    draft,
    dispatchDraft,
    originalKey: draft.originalKey || fields.originalKey,
    errors,
    setText: (field, text) => dispatchDraft({ type: 'setText', field, text }),
    revealError: field =>
      setRevealedFields(current =>
        current === 'all' || current.includes(field)
          ? current
          : [...current, field],
      ),
    revealAllErrors: () => setRevealedFields('all'),
  };
}
