import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getReply, type ReplyStatus } from '../../../model/replies';
import { formatRoles } from '../../../model/roles';
import type { Member, Role, Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectAreRepliesOpen } from '../../../store/schedule/selectors';
import {
  COMPACT_FONT_SCALE,
  Row,
  Secondary,
  type ColorName,
} from '../../../theme';
import { AwayText } from '../away/AwayText';

const REPLY_MARKS: Record<
  ReplyStatus,
  { label: string; color: ColorName; icon?: IconName }
> = {
  accepted: { label: 'Coming', color: 'success', icon: 'check' },
  declined: { label: "Can't make it", color: 'error', icon: 'close' },
  unanswered: { label: 'No reply yet', color: 'warning' },
};

type Props = { service: Service; member: Member; roles: Role[] };

export function RosterRow({ service, member, roles }: Props): ReactElement {
  const areRepliesOpen = useAppSelector(state =>
    selectAreRepliesOpen(state, service),
  );
  const isAssigned = roles.length > 0;
  const { label, color, icon } = REPLY_MARKS[getReply(service, member.userId)];
  const replyMark = (
    <Row $gap={4}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Secondary $color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Secondary>
    </Row>
  );
  return (
    <ListRow
      size="medium"
      title={member.displayName}
      titleColor={isAssigned ? 'text' : 'textSecondary'}
      subtitle={isAssigned ? formatRoles(roles) : 'Not assigned'}
      leading={<Avatar name={member.displayName} />}
      trailing={isAssigned && areRepliesOpen && replyMark}
    >
      <AwayText service={service} userId={member.userId} />
    </ListRow>
  );
}
