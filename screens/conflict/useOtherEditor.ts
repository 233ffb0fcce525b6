import { getFirstName } from '../../model/names';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { selectMembersById } from '../../store/teams/selectors';

type OtherEditor = {
  /** Starts a sentence: "Daniel". */
  subject: string;
  /** Heads their column: "Daniel's". */
  versionName: string;
};

/** Names whoever saved the server's version of a record. */
export function useOtherEditor(updatedBy: string | null): OtherEditor {
  const editor = useAppSelector(selectMembersById)[updatedBy ?? ''];
  const ownUserId = useAppSelector(selectUser)?.id;
  if (!editor) {
    return { subject: 'A former member', versionName: 'Theirs' };
  }
  if (editor.userId === ownUserId) {
    return { subject: 'Your other device', versionName: 'Theirs' };
  }
  const firstName = getFirstName(editor.displayName);
  return { subject: firstName, versionName: `${firstName}'s` };
}
