import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { formatInvitation, formatInviteCode } from '../../model/invites';
import {
  Card,
  COMPACT_FONT_SCALE,
  Label,
  ListTitle,
  Row,
  Secondary,
} from '../../theme';
import { useShareText } from '../common/useShareText';

const Code = styled(ListTitle)`
  font-size: 34px;
  line-height: 44px;
  letter-spacing: 3px;
`;

type Props = {
  teamName: string;
  inviteCode: string;
  /** Called before the system's share sheet opens. */
  onShare?: () => void;
  /** A second `Button` with `fill`, beside Share. */
  children?: ReactNode;
};

export function InviteCodeCard({
  teamName,
  inviteCode,
  onShare,
  children,
}: Props): ReactElement {
  const shareText = useShareText();
  return (
    <Card $gap={10}>
      <Label>Invite code</Label>
      <Code
        selectable
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        $font="monoBold"
        $color="accentText"
      >
        {formatInviteCode(inviteCode)}
      </Code>
      <Secondary>Works until you make a new one.</Secondary>
      <Row>
        <Button
          label="Share"
          icon="share-variant"
          variant="filled"
          fill
          onPress={() => {
            onShare?.();
            shareText(formatInvitation(teamName, inviteCode));
          }}
        />
        {children}
      </Row>
    </Card>
  );
}
