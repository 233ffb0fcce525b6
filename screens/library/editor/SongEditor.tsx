import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { validateSong } from '../../../model/songValidation';
import {
  getDraftFields,
  songDraftReducer,
  type SongDraft,
} from '../../../store/drafts/songDraft';
import { useDraft } from '../../../store/drafts/useDraft';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { selectPdfPath } from '../../../store/pdf/selectors';
import { savePdfSong } from '../../../store/pdf/thunks';
import { saveSong } from '../../../store/songs/thunks';
import { AppScreen } from '../../common/AppScreen';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { useDiscardPrompt } from '../../common/useDiscardPrompt';
import { ChartTab } from './ChartTab';
import { DetailsTab } from './DetailsTab';
import { EditorHeader, type EditorTab } from './EditorHeader';
import { PdfTab } from './PdfTab';
import { useSongForm } from './useSongForm';
import { useStableCallback } from './useStableCallback';

/** In the header, because the invalid field can be scrolled out of view. */
const INVALID_MESSAGE = 'Fix the marked fields to save.';
const RESTORED_NOTICE = "We kept the changes you hadn't saved.";

type Props = {
  /** Undefined for a new song. */
  songId?: string;
  draftKey: string;
  /** Read once, at mount. */
  initialDraft: SongDraft;
  /** What to check in an imported song. */
  notices?: string[];
  /** The file that the save moves into the library and uploads. */
  pickedPdfPath?: string;
  shouldReturn?: boolean;
};

export function SongEditor({
  songId,
  draftKey,
  initialDraft,
  notices = [],
  pickedPdfPath,
  shouldReturn = false,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeAfterSave = useCloseAfterSave();
  const [tab, setTab] = useState<EditorTab>('details');
  const { draft, dispatchDraft, isDirty, isRestored, discardDraft } = useDraft(
    draftKey,
    songDraftReducer,
    initialDraft,
  );
  const form = useSongForm(draft, dispatchDraft);
  const pdfPath = useAppSelector(
    state => pickedPdfPath ?? selectPdfPath(state, draft.pdfFileKey ?? ''),
  );
  const hasChartTab = draft.chartType === 'text' || pdfPath !== null;
  const { discardSheet, allowExit } = useDiscardPrompt({
    isDirty,
    message: "Your changes to this song haven't been saved.",
    onDiscard: discardDraft,
  });

  const saving = useAsyncAction(async () => {
    if (songId && !isDirty) {
      navigation.goBack();
      return;
    }
    const fields = getDraftFields(draft);
    const invalidFields = Object.keys(validateSong(fields));
    if (invalidFields.length > 0) {
      form.revealAllErrors();
      setTab(invalidFields[0] === 'chartText' ? 'chart' : 'details');
      return;
    }
    const edit = { id: songId, version: draft.version, fields };
    const savedId = await dispatch(
      pickedPdfPath ? savePdfSong(edit, pickedPdfPath) : saveSong(edit),
    );
    discardDraft();
    allowExit();
    if (songId) {
      await closeAfterSave(songId);
    } else if (shouldReturn) {
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.replace('SongDetail', { songId: savedId }),
      );
    }
  });

  const save = useStableCallback(saving.run);

  return (
    <AppScreen
      header={
        <EditorHeader
          title={songId ? 'Edit song' : 'New song'}
          tab={hasChartTab ? tab : undefined}
          isSaving={saving.isPending}
          error={form.isSaveBlocked ? INVALID_MESSAGE : saving.error?.message}
          onTabChange={setTab}
          onSave={save}
        />
      }
    >
      {tab === 'details' && (
        <DetailsTab
          form={form}
          isNewSong={!songId}
          notices={isRestored ? [RESTORED_NOTICE, ...notices] : notices}
        />
      )}
      {tab === 'chart' &&
        (pdfPath ? <PdfTab path={pdfPath} /> : <ChartTab form={form} />)}
      {discardSheet}
    </AppScreen>
  );
}
