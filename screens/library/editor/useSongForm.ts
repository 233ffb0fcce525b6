import { useMemo, useState, type Dispatch } from 'react';
import { validateSong, type SongErrors } from '../../../model/songValidation';
import type { SongFields } from '../../../model/types';
import {
  getDraftFields,
  type SongDraft,
  type SongDraftAction,
  type SongTextField,
} from '../../../store/drafts/songDraft';
import { useDebouncedValue } from './useDebouncedValue';

/** Past this length, parsing on each keystroke would delay the next one, so it waits for a pause. */
const LONG_CHART_LENGTH = 3000;
const TYPING_PAUSE_MS = 400;

export type SongForm = {
  draft: SongDraft;
  dispatchDraft: Dispatch<SongDraftAction>;
  /** The chosen key, else the one inferred from the chords, else an empty string. */
  originalKey: string;
  /** The chart text that `errors` refer to. It lags `draft` while a long chart is typed. */
  checkedChartText: string;
  /** Errors to show now. A text field's error waits for a blur or a save. */
  errors: SongErrors;
  /** True from a refused save until every error is fixed. */
  isSaveBlocked: boolean;
  setText: (field: SongTextField, text: string) => void;
  revealError: (field: keyof SongFields) => void;
  revealAllErrors: () => void;
};

export function useSongForm(
  draft: SongDraft,
  dispatchDraft: Dispatch<SongDraftAction>,
): SongForm {
  const [revealedFields, setRevealedFields] = useState<string[] | 'all'>([
    'chartText',
    'tags',
  ]);
  const checkedDraft = useDebouncedValue(
    draft,
    draft.chartText.length > LONG_CHART_LENGTH ? TYPING_PAUSE_MS : 0,
  );
  const fields = useMemo(() => getDraftFields(checkedDraft), [checkedDraft]);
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
    checkedChartText: checkedDraft.chartText,
    errors,
    isSaveBlocked: revealedFields === 'all' && Object.keys(errors).length > 0,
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
