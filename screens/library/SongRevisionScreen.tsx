import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ChartPreview } from '../../components/chart/ChartPreview';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShowToast } from '../../components/toast/ToastProvider';
import { listChangedFields } from '../../model/songDifferences';
import type { SongRevision } from '../../model/types';
import { selectFailedEdit } from '../../store/conflicts/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { restoreSongRevision } from '../../store/songs/historyThunks';
import { useChart } from '../../store/songs/useChart';
import { Content, metrics, Secondary } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { ChartUnavailable } from '../common/ChartUnavailable';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';
import { SyncBanner } from '../common/SyncBanner';
import { RevisionChanges } from './history/RevisionChanges';
import { useRevisionText } from './history/useRevisionText';

const TABS = [
  { value: 'changes', label: 'Differences' },
  { value: 'chart', label: 'Chart' },
] as const;

const Intro = styled(Content)`
  padding-bottom: 12px;
`;

const ChartArea = styled.View`
  flex: 1;
  width: 100%;
  max-width: ${metrics.maxContentWidth}px;
  align-self: center;
`;

export function SongRevisionScreen({
  route,
}: StaticScreenProps<{ revision: SongRevision }>): ReactElement {
  const { revision } = route.params;
  const { songId, chartText } = revision;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { song, status, retry } = useChart(songId);
  const { name, editorName } = useRevisionText(revision);
  const [tab, setTab] = useState<'changes' | 'chart'>('changes');
  const [isConfirming, setIsConfirming] = useState(false);
  // A restore would replace the failed edit, which exists nowhere else.
  const hasFailedEdit = useAppSelector(
    state => selectFailedEdit(state, songId) !== undefined,
  );
  const canRestore =
    song !== undefined &&
    !hasFailedEdit &&
    listChangedFields(revision, song).length > 0;

  async function restoreRevision(): Promise<void> {
    await dispatch(restoreSongRevision(revision));
    showToast({ message: 'Version restored' });
    navigation.dispatch(StackActions.popTo('SongDetail', { songId }));
  }

  function renderBody(): ReactElement {
    if (tab === 'chart') {
      return (
        <ChartArea>
          <ChartPreview chartText={chartText ?? ''} />
        </ChartArea>
      );
    }
    return song ? (
      <RevisionChanges revision={revision} song={song} />
    ) : (
      <ChartUnavailable status={status} onRetry={retry} />
    );
  }

  return (
    <AppScreen
      banner={<SyncBanner recordId={songId} />}
      header={<Header title={name} onBack={navigation.goBack} />}
      footer={
        canRestore && (
          <FooterBar>
            <Button
              label="Restore this version"
              icon="restore"
              variant="filled"
              fill
              onPress={() => setIsConfirming(true)}
            />
          </FooterBar>
        )
      }
    >
      <Intro $gap={12}>
        <Secondary numberOfLines={2}>
          {revision.title} · edited by {editorName}
        </Secondary>
        {chartText ? (
          <SegmentedControl
            label="View"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
        ) : null}
      </Intro>
      {renderBody()}
      {isConfirming && (
        <ConfirmActionSheet
          title="Restore this version?"
          message="The whole team gets it. The current version stays in the history."
          confirmLabel="Restore"
          onConfirm={restoreRevision}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AppScreen>
  );
}
