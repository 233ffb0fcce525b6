import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatRoles } from '../../model/roles';
import type { User } from '../../model/types';
import { Card, Column, ListTitle, Row, Secondary } from '../../theme';
import { EditProfileSheet } from './EditProfileSheet';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsEditing(true)}>
        <Card>
          <Row $gap={12}>
            <Avatar name={user.displayName} size={52} />
            <Column $fill>
              <ListTitle numberOfLines={2}>{user.displayName}</ListTitle>
              <Secondary>
                {formatRoles(user.instruments) || 'Add what you play'}
              </Secondary>
            </Column>
            <Icon
              name="pencil-outline"
              color="textSecondary"
              label="Edit profile"
            />
          </Row>
        </Card>
      </Touchable>
      {isEditing && (
        <EditProfileSheet user={user} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
