import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Avatar } from '../../../components/Avatar';
import type { Member } from '../../../model/types';
import { Caption, Row } from '../../../theme';

const MAX_AVATAR_COUNT = 4;

const Ring = styled.View`
  margin-left: -4px;
  padding: 2px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Decorative: Service detail names the same people. */
export function AvatarStack({ members }: { members: Member[] }): ReactElement {
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <Row aria-hidden $gap={0}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <Ring key={userId}>
          <Avatar name={displayName} size={28} />
        </Ring>
      ))}
      {hiddenCount > 0 && <Caption> +{hiddenCount}</Caption>}
    </Row>
  );
}
