import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { AppScreen } from '../common/AppScreen';
import { ProfileContent } from './ProfileContent';

/** Profile for a user who has no active team, and so no tabs. */
export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <AppScreen header={<Header title="Profile" onBack={navigation.goBack} />}>
      <ProfileContent />
    </AppScreen>
  );
}
