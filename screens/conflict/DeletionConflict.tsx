import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import type { Service, Song } from '../../model/types';
import { discardMine, keepMine } from '../../store/conflicts/thunks';
import { useAppDispatch, useAsyncAction } from '../../store/hooks';
import { AppScreen } from '../common/AppScreen';
import { useOtherEditor } from './useOtherEditor';

/** The user deleted a record that someone else has edited since. */
export function DeletionConflict({
  theirs,
}: {
  theirs: Song | Service;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { subject } = useOtherEditor(theirs.updatedBy);
  const choice = useAsyncAction(async (resolveConflict: typeof keepMine) => {
    await dispatch(resolveConflict(theirs.id));
    navigation.goBack();
  });
  return (
    <AppScreen
      header={<Header title="Your change" onClose={navigation.goBack} />}
    >
      <ScrollContent>
        <EmptyState
          icon="trash-can-outline"
          title="Still delete it?"
          message={`${subject} changed “${theirs.title}” before your deletion was sent. Deleting it removes that change too, for the whole team.`}
        >
          <ErrorText message={choice.error?.message} />
          <Button
            label="Keep it"
            variant="filled"
            disabled={choice.isPending}
            onPress={() => choice.run(discardMine)}
          />
          <Button
            label="Delete anyway"
            variant="destructive"
            disabled={choice.isPending}
            onPress={() => choice.run(keepMine)}
          />
        </EmptyState>
      </ScrollContent>
    </AppScreen>
  );
}
