import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { listChangedFields } from '../../../model/songDifferences';
import type { SongRevision } from '../../../model/types';
import { Row, Secondary } from '../../../theme';
import { useRevisionText } from './useRevisionText';

type Props = {
  revision: SongRevision;
  /** The saved version before `revision`, if it is loaded. */
  previousRevision?: SongRevision;
  isCurrent: boolean;
};

function describeChange({ revision, previousRevision }: Props): string | null {
  if (revision.kind === 'discarded') {
    return 'Kept from a conflict';
  }
  if (!previousRevision) {
    return revision.version === 1 ? 'Added to the library' : null;
  }
  const labels = listChangedFields(revision, previousRevision);
  return labels.length > 0 ? `Changed: ${labels.join(', ')}` : 'No changes';
}

export function RevisionRow(props: Props): ReactElement {
  const { revision, isCurrent } = props;
  const navigation = useNavigation();
  const { name, editorName, time } = useRevisionText(revision);
  const change = describeChange(props);
  return (
    <ListRow
      size="medium"
      title={name}
      subtitle={`${editorName} · ${time}`}
      leading={<Avatar name={editorName} />}

      hasChevron
      onPress={() => navigation.navigate('SongRevision', { revision })}
    >
      {change && (
        <Secondary
          $color={revision.kind === 'saved' ? 'accentText' : 'warning'}
        >
          {change}
        </Secondary>
      )}
      {isCurrent && (
        <Row>
          <Badge label="Current" />
        </Row>
      )}
    </ListRow>
  );
}
