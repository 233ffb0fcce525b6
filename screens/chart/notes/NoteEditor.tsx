import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH, noteTextSchema } from '../../../model/noteValidation';
import { useAppDispatch } from '../../../store/hooks';
import {
  deleteNote,
  saveNote,
  type NoteEdit,
} from '../../../store/notes/thunks';
import { ConfirmActionSheet } from '../../common/ConfirmActionSheet';
import { useTextForm } from '../../common/useTextForm';

type Props = { note: NoteEdit; onClose: () => void };

/** The sheets that add, edit and delete one personal note. */
export function NoteEditor({ note, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [step, setStep] = useState<'edit' | 'discard' | 'delete'>('edit');
  const form = useTextForm({
    initialValue: note.text,
    schema: noteTextSchema,
    onSubmit: async text => {
      await dispatch(saveNote({ ...note, text }));
      onClose();
    },
  });
  const { id: noteId } = note;
  const text = form.fieldProps.value;

  if (step === 'discard') {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you typed hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setStep('edit')}
      />
    );
  }
  if (step === 'delete' && noteId) {
    return (
      <ConfirmActionSheet
        title="Delete this note?"
        message={note.text}
        confirmLabel="Delete note"
        isDestructive
        onConfirm={async () => {
          await dispatch(deleteNote(noteId));
          onClose();
        }}
        onClose={() => setStep('edit')}
      />
    );
  }
  return (
    <Sheet
      title={note.sectionLabel ? `Note on ${note.sectionLabel}` : 'Note'}
      subtitle="Only you can see your notes."
      titleAction={
        noteId && (
          <Button
            variant="text"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => setStep('delete')}
          />
        )
      }
      onOpened={() => inputRef.current?.focus()}
      onClose={text.trim() === note.text ? onClose : () => setStep('discard')}
    >
      <TextField
        ref={inputRef}
        label="Your note"
        placeholder="Pads only, band in on verse 2"
        hint={`${text.length} of ${MAX_NOTE_LENGTH}`}
        multiline
        {...form.fieldProps}
        onSubmitEditing={undefined}
      />
      <Button
        variant="filled"
        label="Save note"
        isBusy={form.isPending}
        onPress={form.submit}
      />
    </Sheet>
  );
}
