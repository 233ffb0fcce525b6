import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FooterBar } from '../../../components/FooterBar';
import { Header } from '../../../components/Header';
import { SectionHeader } from '../../../components/SectionHeader';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { formatCount } from '../../../model/formatCount';
import {
  getImportedFields,
  type ImportEntry,
  type ImportGroups,
} from '../../../model/songImport';
import { useAppDispatch, useAsyncAction } from '../../../store/hooks';
import { PartialSaveError, saveSongs } from '../../../store/songs/thunks';
import { Body, Column, contentContainerStyle } from '../../../theme';
import { AppScreen } from '../../common/AppScreen';
import { FailedEntryRow } from './FailedEntryRow';
import { ImportedSongRow } from './ImportedSongRow';
import { useImportSelection } from './useImportSelection';

type Section = { key: string; title: string; data: ImportEntry[] };

const SectionTitle = styled.View`
  padding-top: 12px;
`;

/** Failures come first, so that they are not hidden under hundreds of songs. */
function listSections(groups: ImportGroups): Section[] {
  return [
    { key: 'failed', title: "Couldn't import", data: groups.failed },
    { key: 'found', title: 'Found', data: groups.found },
    {
      key: 'inLibrary',
      title: 'Already in the library',
      data: groups.inLibrary,
    },
    {
      key: 'repeated',
      title: 'Repeated in these files',
      data: groups.repeated,
    },
  ].filter(({ data }) => data.length > 0);
}

function summarizeGroups({ found, inLibrary, repeated }: ImportGroups): string {
  const duplicateCount = inLibrary.length + repeated.length;
  const guessCount = found.filter(({ song }) => song.isKeyGuessed).length;
  return [
    found.length > 0
      ? `Found ${formatCount(found.length, 'new song')}.`
      : 'Found no new songs.',
    duplicateCount > 0 &&
      `Skipping ${formatCount(duplicateCount, 'duplicate')}.`,
    guessCount > 0 &&
      `${formatCount(guessCount, 'key')} guessed from the chords: tap a key to change it.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ImportReview({
  entries,
}: {
  entries: ImportEntry[];
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {
    groups,
    selectedIds,
    selectedEntries,
    setSelection,
    setKey,
    markSaved,
  } = useImportSelection(entries);
  const songCountText = formatCount(selectedEntries.length, 'song');
  const setEntrySelection = useCallback(
    (entryId: number, isSelected: boolean) =>
      setSelection([entryId], isSelected),
    [setSelection],
  );

  const saving = useAsyncAction(async () => {
    try {
      await dispatch(
        saveSongs(selectedEntries.map(({ song }) => getImportedFields(song))),
      );
    } catch (error) {
      if (error instanceof PartialSaveError) {
        markSaved(
          selectedEntries.slice(0, error.savedCount).map(({ id }) => id),
        );
      }
      throw error;
    }
    showToast({ message: `Imported ${songCountText}` });
    navigation.goBack();
  });

  function renderSectionHeader({ key, title, data }: Section): ReactElement {
    const ids = data.map(({ id }) => id);
    const isFullySelected = ids.every(id => selectedIds.has(id));
    const actionLabel = isFullySelected ? 'None' : 'All';
    return (
      <SectionTitle>
        <SectionHeader
          title={`${title} · ${data.length}`}
          action={
            key !== 'failed' && (
              <Button
                label={actionLabel}
                aria-label={`${title}: select ${actionLabel.toLowerCase()}`}
                variant="text"
                hitSlop={12}
                onPress={() => setSelection(ids, !isFullySelected)}
              />
            )
          }
        />
      </SectionTitle>
    );
  }

  return (
    <AppScreen
      header={<Header title="Import songs" onClose={navigation.goBack} />}
      footer={
        <FooterBar>
          <Column $fill $gap={8}>
            <ErrorText message={saving.error?.message} />
            {selectedEntries.length > 0 ? (
              <Button
                label={`Import ${songCountText}`}
                variant="filled"
                isBusy={saving.isPending}
                onPress={() => saving.run()}
              />
            ) : (
              <Button label="Done" onPress={navigation.goBack} />
            )}
          </Column>
        </FooterBar>
      }
    >
      <SectionList<ImportEntry, Section>
        sections={listSections(groups)}
        keyExtractor={({ id }) => String(id)}
        renderSectionHeader={({ section }) => renderSectionHeader(section)}
        renderItem={({ item }) =>
          item.status === 'valid' ? (
            <ImportedSongRow
              entry={item}
              isSelected={selectedIds.has(item.id)}
              onSelectionChange={setEntrySelection}
              onKeyChange={setKey}
            />
          ) : (
            <FailedEntryRow entry={item} />
          )
        }
        ListHeaderComponent={
          <Body $color="textSecondary">{summarizeGroups(groups)}</Body>
        }
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={contentContainerStyle}
      />
    </AppScreen>
  );
}
