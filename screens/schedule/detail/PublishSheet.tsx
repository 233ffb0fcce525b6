import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import {
  getAssignedMembers,
  getServiceAssignments,
} from '../../../model/assignments';
import type { Service } from '../../../model/types';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { selectAwayPeriod } from '../../../store/schedule/selectors';
import { publishService } from '../../../store/services/thunks';
import { selectSongsById } from '../../../store/songs/selectors';
import { selectMembersById } from '../../../store/teams/selectors';
import { Body } from '../../../theme';
import { AwayText } from '../away/AwayText';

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
  const songsById = useAppSelector(selectSongsById);
  const recipients = getAssignedMembers(
    getServiceAssignments(service),
    membersById,
  );
  const awayMembers = useAppSelector(
    state =>
      recipients.filter(({ userId }) =>
        selectAwayPeriod(state, service, userId),
      ),
    shallowEqual,
  );
  const deletedIndex = service.items.findIndex(
    ({ songId }) => !songsById[songId],
  );

  const publishing = useAsyncAction(async () => {
    await dispatch(publishService(service.id));
    showToast({ message: 'Published to the team' });
    onClose();
  });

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
    <Sheet title="Publish this service?" onClose={onClose}>
      <Body $color="textSecondary">
        {describeRecipients(recipients.length)}
      </Body>
      {awayMembers.length > 0 && (
        <View>
          <Body $font="semiBold" $color="warning">
            Assigned but away that day
          </Body>
          {awayMembers.map(({ userId, displayName }) => (
            <ListRow
              key={userId}
              size="medium"
              title={displayName}
              leading={<Avatar name={displayName} />}
            >
              <AwayText service={service} userId={userId} />
            </ListRow>
          ))}
        </View>
      )}
      <ErrorText message={publishing.error?.message} />
      <Button
        label={awayMembers.length > 0 ? 'Publish anyway' : 'Publish now'}
        variant="filled"
        isBusy={publishing.isPending}
        onPress={() => publishing.run()}
      />
      <Button label="Not yet" variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
