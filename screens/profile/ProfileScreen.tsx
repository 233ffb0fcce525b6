import type { ReactElement } from 'react';
import { TabScreen } from '../common/TabScreen';
import { ProfileContent } from './ProfileContent';

export function ProfileScreen(): ReactElement {
  return (
    <TabScreen title="Profile">
      <ProfileContent />
    </TabScreen>
  );
}
