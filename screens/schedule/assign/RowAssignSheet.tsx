import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  applyAssignmentChange,
  isSameAssignments,
} from '../../../model/assignments';
import {
  assignEveryItem,
  restoreAssignments,
  updateItem,
} from '../../../model/setlist';
import type { Service, SetlistItem } from '../../../model/types';
import { useEditService } from '../detail/useEditService';
import { AssignSheet, type AssignmentChange } from './AssignSheet';

type Props = {
  service: Service;
  item: SetlistItem;
  title: string;
  onClose: () => void;
};

export function RowAssignSheet({
  service,
  item,
  title,
  onClose,
}: Props): ReactElement {
  const editService = useEditService(service.id);
  const [isForEverySong, setIsForEverySong] = useState(false);

  function saveChange({ before, after }: AssignmentChange): void {
    onClose();
    if (isForEverySong) {
      editService(
        ({ items, bandAssignments }) => ({
          items: assignEveryItem(items, item.id, after),
          // A member who was replaced on every row must leave the band too.
          bandAssignments: bandAssignments.length > 0 ? after : [],
        }),
        {
          message: 'Assigned to every song',
          getFields: ({ items }) => ({
            items: restoreAssignments(items, service.items),
            bandAssignments: service.bandAssignments,
          }),
        },
      );
    } else if (!isSameAssignments(before, after)) {
      editService(({ items }) => ({
        items: updateItem(items, item.id, ({ assignments }) => ({
          assignments: applyAssignmentChange(assignments, before, after),
        })),
      }));
    }
  }

  return (
    <AssignSheet
      service={service}
      title={title}
      subtitle="Who plays and who leads"
      initialAssignments={item.assignments}
      option={
        service.items.length > 1 && (
          <SwitchRow
            label="Use for every song in this service"
            value={isForEverySong}
            onChange={setIsForEverySong}
          />
        )
      }
      onDone={saveChange}
    />
  );
}
