import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import { selectFailedEdit } from '../../store/conflicts/selectors';
import { useAppSelector } from '../../store/hooks';
import { AppScreen } from '../common/AppScreen';
import { DeletionConflict } from './DeletionConflict';
import { RejectedEdit } from './RejectedEdit';
import { ServiceConflict } from './ServiceConflict';
import { SongConflict } from './SongConflict';

/** Lets the user resolve an edit that the server did not apply. Closing it keeps the edit. */
export function ConflictScreen({
  route,
}: StaticScreenProps<{ recordId: string }>): ReactElement {
  const navigation = useNavigation();
  const currentEdit = useAppSelector(state =>
    selectFailedEdit(state, route.params.recordId),
  );
  // A resolved edit leaves the store before this screen has closed.
  const [edit, setEdit] = useState(currentEdit);
  if (currentEdit && currentEdit !== edit) {
    setEdit(currentEdit);
  }

  if (!edit) {
    return (
      <AppScreen header={<Header onClose={navigation.goBack} />}>
        <ScrollContent>
          <EmptyState
            icon="check-circle-outline"
            title="Nothing left to decide"
          >
            <Button label="Done" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      </AppScreen>
    );
  }
  if (edit.collection === 'songs' && edit.theirs) {
    return edit.action === 'save' ? (
      <SongConflict mine={edit.mine} theirs={edit.theirs} />
    ) : (
      <DeletionConflict theirs={edit.theirs} />
    );
  }
  if (edit.collection === 'services' && edit.theirs) {
    return edit.action === 'save' ? (
      <ServiceConflict mine={edit.mine} theirs={edit.theirs} />
    ) : (
      <DeletionConflict theirs={edit.theirs} />
    );
  }
  return <RejectedEdit edit={edit} />;
}
