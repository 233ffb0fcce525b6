import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ErrorText } from '../../../components/ErrorText';
import { Header } from '../../../components/Header';
import { HeaderButton } from '../../../components/HeaderButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { validateSong } from '../../../model/songValidation';
import {
  getDraftFields,
  songDraftReducer,
  type SongDraft,
} from '../../../store/drafts/songDraft';
import { useDraft } from '../../../store/drafts/useDraft';
import { useAppDispatch, useAsyncAction } from '../../../store/hooks';
import { saveSong } from '../../../store/songs/thunks';
import { Content, Secondary } from '../../../theme';
import { AppScreen } from '../../shared/AppScreen';
import { useCloseAfterSave } from '../../shared/useCloseAfterSave';
import { useDiscardPrompt } from '../../shared/useDiscardPrompt';
import { ChartTab } from './ChartTab';
import { DetailsTab } from './DetailsTab';
import { useSongForm } from './useSongForm';

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'chart', label: 'Chart' },
] as const;

const TabBar = styled(Content)`
  padding-bottom: 12px;
`;

type Props = {
  /** Undefined for a new song. */
  songId?: string;
  /** Read once, at mount. */
  initialDraft: SongDraft;
};

export function SongEditor({ songId, initialDraft }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeAfterSave = useCloseAfterSave();
  const [tab, setTab] = useState<'details' | 'chart'>('details');
  const { draft, dispatchDraft, isDirty, isRestored, discardDraft } = useDraft(
    `song:${songId ?? 'new'}`,
    songDraftReducer,
    initialDraft,
  );
  const form = useSongForm(draft, dispatchDraft);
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
    const savedId = await dispatch(
      saveSong({ id: songId, version: draft.version, fields }),
    );
    discardDraft();
    allowExit();
    if (songId) {
      await closeAfterSave(songId);
    } else {
      navigation.dispatch(
        StackActions.replace('SongDetail', { songId: savedId }),
      );
    }
  });

  return (
    <AppScreen
      header={
        <Header
          title={songId ? 'Edit song' : 'New song'}
          onClose={navigation.goBack}
        >
          <HeaderButton
            label="Save"
            variant="filled"
            isBusy={saving.isPending}
            onPress={() => saving.run()}
          />
        </Header>
      }
    >
      <TabBar $gap={8}>
        <SegmentedControl
          label="Part of the song"
          options={TABS}
          value={tab}
          onChange={setTab}
        />
        <ErrorText message={saving.error?.message} />
        {isRestored && tab === 'details' && (
          <Secondary $color="warning">
            We kept the changes you hadn't saved.
          </Secondary>
        )}
      </TabBar>
      {tab === 'details' ? (
        <DetailsTab form={form} />
      ) : (
        <ChartTab form={form} />
      )}
      {discardSheet}
    </AppScreen>
  );
}
