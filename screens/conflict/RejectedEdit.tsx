import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import type { FailedEdit } from '../../store/conflicts/selectors';
import { discardMine, keepMine, saveAsNew } from '../../store/conflicts/thunks';
import { useAppDispatch, useAsyncAction } from '../../store/hooks';
import { AppScreen } from '../common/AppScreen';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';

const RECORD_NOUNS: Record<FailedEdit['collection'], string> = {
  songs: 'song',
  services: 'service',
  notes: 'note',
  awayPeriods: 'time away',
  revisions: 'song',
  rsvps: 'service',
};

/** Returns the words by which the user recognizes the edit, if its record has any. */
function getEditText({ mine }: FailedEdit): string | undefined {
  if ('title' in mine) {
    return mine.title;
  }
  return 'text' in mine ? mine.text : undefined;
}

function getHeadline({ kind, action, collection }: FailedEdit): string {
  const noun = RECORD_NOUNS[collection];
  if (kind === 'deleted') {
    return `Someone deleted this ${noun}`;
  }
  return action === 'delete'
    ? `This ${noun} wasn't deleted`
    : "This change wasn't accepted";
}

/** An edit that the server refused, or whose record someone deleted. */
export function RejectedEdit({ edit }: { edit: FailedEdit }): ReactElement {
  const { recordId, collection, action, kind } = edit;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isDeleted = kind === 'deleted';

  const retrying = useAsyncAction(async () => {
    await dispatch(keepMine(recordId));
    navigation.goBack();
  });
  const copying = useAsyncAction(async () => {
    const newId = await dispatch(saveAsNew(recordId));
    if (collection === 'songs') {
      navigation.dispatch(StackActions.popTo('SongDetail', { songId: newId }));
    } else if (collection === 'services') {
      navigation.dispatch(
        StackActions.popTo('ServiceDetail', { serviceId: newId }),
      );
    } else {
      navigation.goBack();
    }
  });

  async function discardEdit(): Promise<void> {
    await dispatch(discardMine(recordId));
    navigation.goBack();
  }

  return (
    <AppScreen
      header={<Header title="Your change" onClose={navigation.goBack} />}
    >
      <ScrollContent>
        <EmptyState
          icon={isDeleted ? 'trash-can-outline' : 'alert-circle-outline'}
          title={getHeadline(edit)}
          subject={getEditText(edit)}
          message={
            isDeleted ? 'Your change is still on this device.' : edit.message
          }
        >
          <ErrorText message={(retrying.error ?? copying.error)?.message} />
          {isDeleted && action === 'save' && (
            <Button
              label={`Save as a new ${RECORD_NOUNS[collection]}`}
              variant="filled"
              isBusy={copying.isPending}
              onPress={() => copying.run()}
            />
          )}
          {!isDeleted && (
            <Button
              label="Try again"
              variant="filled"
              isBusy={retrying.isPending}
              onPress={() => retrying.run()}
            />
          )}
          {!isDeleted && action === 'save' && collection === 'songs' && (
            <Button
              label="Edit song"
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace('SongEditor', { songId: recordId }),
                )
              }
            />
          )}
          <Button
            label="Discard my change"
            variant="neutral"
            onPress={() => setIsDiscarding(true)}
          />
        </EmptyState>
      </ScrollContent>
      {isDiscarding && (
        <ConfirmActionSheet
          title="Discard your change?"
          message="It is only on this device, so it can't be brought back."
          confirmLabel="Discard"
          isDestructive
          onConfirm={discardEdit}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </AppScreen>
  );
}
