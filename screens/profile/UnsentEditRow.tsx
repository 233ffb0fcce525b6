import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { MutationFailure } from '../../services/sync/mutations';
import type { UnsentEdit } from '../../store/sync/unsentEdits';
import { Secondary } from '../../theme';

const COLLECTIONS: Record<
  UnsentEdit['collection'],
  { label: string; icon: IconName }
> = {
  songs: { label: 'Song', icon: 'music-note' },
  services: { label: 'Service', icon: 'calendar-blank' },
  notes: { label: 'Personal note', icon: 'note-text-outline' },
  awayPeriods: { label: "Dates you're away", icon: 'calendar-remove-outline' },
  revisions: { label: 'Version for the history', icon: 'history' },
  pdfUploads: { label: 'PDF upload', icon: 'file-pdf-box' },
  rsvps: { label: 'Your reply', icon: 'reply-outline' },
};

function describeFailure({ kind, message }: MutationFailure): string {
  switch (kind) {
    case 'conflict':
      return 'Someone else changed it too. Choose which version to keep.';
    case 'deleted':
      return 'Someone deleted it while you were editing.';
    case 'refused':
      return message;
  }
}

export function UnsentEditRow({ edit }: { edit: UnsentEdit }): ReactElement {
  const navigation = useNavigation();
  const { recordId, action, collection, subjectTitle, failure } = edit;
  const { label, icon } = COLLECTIONS[collection];
  const details = [subjectTitle && label, action === 'delete' && 'Deleted'];

  function openFailure(): void {
    if (collection === 'pdfUploads') {
      navigation.navigate('SongDetail', { songId: recordId });
    } else {
      navigation.navigate('Conflict', { recordId });
    }
  }

  return (
    <ListRow
      size="medium"
      title={subjectTitle ?? label}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Icon name={icon} color="textSecondary" />}
      hasChevron={failure !== null}
      onPress={failure ? openFailure : undefined}
    >
      {failure && (
        <Secondary $color={failure.kind === 'refused' ? 'error' : 'warning'}>
          {describeFailure(failure)}
        </Secondary>
      )}
    </ListRow>
  );
}
