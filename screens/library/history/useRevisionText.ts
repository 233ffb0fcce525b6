import { formatTimestamp } from '../../../model/dates';
import type { SongRevision } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectMemberName,
  selectTimeZone,
} from '../../../store/teams/selectors';

type RevisionText = { name: string; editorName: string; time: string };

export function useRevisionText(revision: SongRevision): RevisionText {
  const timeZone = useAppSelector(selectTimeZone);
  const editorName = useAppSelector(state =>
    selectMemberName(state, revision.createdBy),
  );
  return {
    name:
      revision.kind === 'saved'
        ? `Version ${revision.version}`
        : 'Version not chosen',
    editorName,
    time: formatTimestamp(revision.createdAt, timeZone),
  };
}
