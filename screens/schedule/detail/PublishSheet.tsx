import type { ReactElement } from 'react';
import { useShowToast } from '../../../components/toast/ToastProvider';
import {
  getAssignedMembers,
  getServiceAssignments,
} from '../../../model/assignments';
import type { Service } from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { publishService } from '../../../store/services/thunks';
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

  async function publish(): Promise<void> {
    await dispatch(publishService(service.id));
    showToast({ message: 'Published to the team' });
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
