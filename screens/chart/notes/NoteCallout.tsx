import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { PersonalNote } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSyncState } from '../../../store/sync/selectors';
import { Callout } from '../Callout';

type Props = {
  note: PersonalNote;
  /** Names the note's section, for a note that is not shown under it. */
  showsLabel: boolean;
  onPress: (note: PersonalNote) => void;
};

export function NoteCallout({
  note,
  showsLabel,
  onPress,
}: Props): ReactElement {
  const isSynced = useAppSelector(
    state => selectSyncState(state, note.id) === 'synced',
  );
  const text =
    showsLabel && note.sectionLabel
      ? `${note.sectionLabel}: ${note.text}`
      : note.text;
  return (
    <Touchable
      aria-label={`Your note: ${text}${isSynced ? '' : ', not synced yet'}`}
      accessibilityHint="Edits the note"
      hitSlop={3}
      onPress={() => onPress(note)}
    >
      <Callout
        icon="note-text-outline"
        tone="warning"
        text={text}
        trailing={
          !isSynced && (
            <Icon name="cloud-upload-outline" size={18} color="warning" />
          )
        }
      />
    </Touchable>
  );
}
