import type { ReactElement } from 'react';
import { isSameAssignments } from '../../../model/assignments';
import { changeBand } from '../../../model/setlist';
import type { Service } from '../../../model/types';
import { useEditService } from '../detail/useEditService';
import { AssignSheet, type AssignmentChange } from './AssignSheet';

type Props = { service: Service; onClose: () => void };

export function BandSheet({ service, onClose }: Props): ReactElement {
  const editService = useEditService(service.id);

  function saveChange({ before, after }: AssignmentChange): void {
    onClose();
    if (!isSameAssignments(before, after)) {
      editService(latest => changeBand(latest, before, after));
    }
  }

  return (
    <AssignSheet
      service={service}
      title="Assign band"
      subtitle="They play every song, also those added later."
      initialAssignments={service.bandAssignments}
      onDone={saveChange}
    />
  );
}
