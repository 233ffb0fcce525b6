import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import {
  getAssignedMembers,
  getServiceAssignments,
} from '../../../model/assignments';
import type { Service } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { publishService } from '../../../store/services/thunks';
import { selectSongsById } from '../../../store/songs/selectors';
import { selectMembersById } from '../../../store/teams/selectors';
import { ConfirmActionSheet } from '../../shared/ConfirmActionSheet';

function describeRecipients(recipientCount: number): string {
  if (recipientCount === 0) {
    return 'No one is assigned yet, so no one is notified. People you assign later will be.';
  }
  const people =
    recipientCount === 1
      ? 'The one person assigned is'
      : `The ${recipientCount} people assigned are`;
  return `${people} notified now, and again if the setlist changes.`;
}

type Props = { service: Service; onClose: () => void };

export function PublishSheet({ service, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const membersById = useAppSelector(selectMembersById);
  const recipients = getAssignedMembers(
    getServiceAssignments(service),
    membersById,
  );

  const songsById = useAppSelector(selectSongsById);
  const deletedIndex = service.items.findIndex(
    ({ songId }) => !songsById[songId],
  );

  async function publish(): Promise<void> {
    await dispatch(publishService(service.id));
    showToast({ message: 'Published to the team' });
  }

  if (deletedIndex !== -1) {
    return (
      <Sheet
        title="A song was deleted"
        subtitle={`Song ${deletedIndex + 1} is no longer in the library. Remove it from the set, then publish.`}
        onClose={onClose}
      >
        <Button label="Back to the setlist" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmActionSheet
      title="Publish this service?"
      message={describeRecipients(recipients.length)}
      confirmLabel="Publish now"
      cancelLabel="Not yet"
      onConfirm={publish}
      onClose={onClose}
    />
  );
}
