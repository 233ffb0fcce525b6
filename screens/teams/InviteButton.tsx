import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectActiveTeam } from '../../store/teams/selectors';
import { InviteCodeCard } from './InviteCodeCard';

/** Renders nothing for a member: only leaders receive the invite code. */
export function InviteButton(): ReactElement | null {
  const team = useAppSelector(selectActiveTeam);
  const [isOpen, setIsOpen] = useState(false);
  if (!team?.inviteCode) {
    return null;
  }
  return (
    <>
      <Button label="Invite your team" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Invite your team"
          subtitle="They sign in to Psalmkey, choose Join with code and enter this."
          onClose={() => setIsOpen(false)}
        >
          <InviteCodeCard
            teamName={team.name}
            inviteCode={team.inviteCode}
            // On iOS, this sheet would cover the system's share sheet.
            onShare={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
