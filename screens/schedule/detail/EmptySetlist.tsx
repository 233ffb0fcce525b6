import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { Body, Card, Content, Secondary } from '../../../theme';

const CenteredCard = styled(Card)`
  align-items: center;
  padding: 20px;
`;

export function EmptySetlist({
  isEditable,
}: {
  isEditable: boolean;
}): ReactElement {
  return (
    <Content>
      <CenteredCard $gap={4}>
        <Icon name="playlist-music-outline" size={32} color="accentText" />
        <Body $font="semiBold">No songs yet</Body>
        <Secondary $centered>
          {isEditable
            ? 'Pick several from the library at once. Each starts in the key you last used.'
            : 'They appear here when a leader adds them.'}
        </Secondary>
      </CenteredCard>
    </Content>
  );
}
