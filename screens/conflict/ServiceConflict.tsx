import type { ReactElement } from 'react';
import { diffServices } from '../../model/serviceDifferences';
import type { Service } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectSongsById } from '../../store/songs/selectors';
import { selectMembersById, selectTimeZone } from '../../store/teams/selectors';
import { VersionChoice } from './VersionChoice';

type Props = { mine: Service; theirs: Service };

export function ServiceConflict({ mine, theirs }: Props): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const songsById = useAppSelector(selectSongsById);
  const membersById = useAppSelector(selectMembersById);
  return (
    <VersionChoice
      mine={mine}
      theirs={theirs}
      differences={diffServices(mine, theirs, {
        timeZone,
        songsById,
        membersById,
      })}
      consequence="The version you pick replaces the other one."
    />
  );
}
