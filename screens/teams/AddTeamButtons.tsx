import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  inviteCodeSchema,
  teamNameSchema,
} from '../../model/accountValidation';
import type { Team } from '../../model/types';
import { useAppDispatch } from '../../store/hooks';
import { createTeam, joinTeam } from '../../store/teams/thunks';
import { PromptSheet } from '../common/PromptSheet';
import { TEAM_NAME_FIELD } from './teamNameField';

const INVITE_CODE_FIELD = {
  label: 'Invite code',
  font: 'mono',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

type Props = {
  /** Lays the buttons out for a `FooterBar`. */
  fill?: boolean;
  onJoined: (team: Team) => void;
};

export function AddTeamButtons({ fill, onJoined }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Button
        label="Create team"
        variant={fill ? 'outlined' : 'filled'}
        fill={fill}
        onPress={() => setOpenSheet('create')}
      />
      <Button
        label="Join with code"
        fill={fill}
        onPress={() => setOpenSheet('join')}
      />
      {openSheet === 'create' && (
        <PromptSheet
          title="Create a team"
          subtitle="You'll be its leader, and can invite the others next."
          field={TEAM_NAME_FIELD}
          schema={teamNameSchema}
          submitLabel="Create"
          onSubmit={name => dispatch(createTeam({ name }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'join' && (
        <PromptSheet
          title="Join a team"
          subtitle="Enter the 8-character code from your leader."
          field={INVITE_CODE_FIELD}
          schema={inviteCodeSchema}
          submitLabel="Join"
          onSubmit={code => dispatch(joinTeam(code)).then(onJoined)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
