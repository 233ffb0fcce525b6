import { useState, type ReactElement } from 'react';
import { itemNotesSchema } from '../../../model/serviceValidation';
import { updateItem } from '../../../model/setlist';
import type { Service, SetlistItem } from '../../../model/types';
import { useAppDispatch } from '../../../store/hooks';
import { updateService } from '../../../store/services/thunks';
import { PromptSheet } from '../../common/PromptSheet';

type Props = {
  service: Service;
  item: SetlistItem;
  title: string;
  onClose: () => void;
};

export function RowNoteSheet({
  service,
  item,
  title,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [openedVersion] = useState(service.version);

  async function saveNote(text: string): Promise<void> {
    const notes = text || null;
    if (notes !== item.notes) {
      await dispatch(
        updateService(
          service.id,
          ({ items }) => ({
            items: updateItem(items, item.id, () => ({ notes })),
          }),
          openedVersion,
        ),
      );
    }
  }

  return (
    <PromptSheet
      title={title}
      subtitle="Everyone sees this note above the chart, in this service only."
      field={{
        label: 'Note',
        placeholder: 'Piano intro, band in on verse 2',
        multiline: true,
        submitBehavior: 'blurAndSubmit',
      }}
      initialValue={item.notes ?? ''}
      schema={itemNotesSchema}
      submitLabel="Save note"
      onSubmit={saveNote}
      onClose={onClose}
    />
  );
}
