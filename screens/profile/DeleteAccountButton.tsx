import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  DELETION_CONFIRMATION,
  deletionConfirmationSchema,
} from '../../model/accountValidation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteAccount } from '../../store/session/thunks';
import { selectAccountDeletionImpact } from '../../store/teams/accountDeletion';
import { Body } from '../../theme';
import { NoticeSheet } from '../common/NoticeSheet';
import { PromptSheet } from '../common/PromptSheet';

const CONFIRMATION_FIELD = {
  label: `Type ${DELETION_CONFIRMATION} to confirm`,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

function DeleteAccountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { blockingTeamNames, deletedTeamNames } = useAppSelector(
    selectAccountDeletionImpact,
  );
  if (blockingTeamNames.length > 0) {
    return (
      <NoticeSheet
        title="Choose another leader first"
        message={`You're the only leader of ${blockingTeamNames.join(' and ')}. Make someone else a leader in Team settings, then delete your account.`}
        onClose={onClose}
      />
    );
  }
  return (
    <PromptSheet
      title="Delete your account?"
      subtitle="This removes you from every team and deletes your notes. Songs you added stay with the team. It can't be undone."
      field={CONFIRMATION_FIELD}
      schema={deletionConfirmationSchema}
      submitLabel="Delete my account"
      isDestructive
      onSubmit={() => dispatch(deleteAccount())}
      onClose={onClose}
    >
      {deletedTeamNames.map((teamName, index) => (
        <Body key={index} $color="warning">
          You're the only member of {teamName}, so the team and all its songs
          are deleted too.
        </Body>
      ))}
    </PromptSheet>
  );
}

export function DeleteAccountButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Delete account"
        variant="destructive"
        fill
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
