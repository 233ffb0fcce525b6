import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/preferences/selectors';
import { updateSettings } from '../../../store/preferences/thunks';

/** Shows or hides the layer of personal notes. */
export function NotesSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const showNotes = useAppSelector(state => selectSettings(state).showNotes);
  return (
    <IconButton
      icon="note-text-outline"
      label="Notes"
      isOn={showNotes}
      onPress={() => dispatch(updateSettings({ showNotes: !showNotes }))}
    />
  );
}
