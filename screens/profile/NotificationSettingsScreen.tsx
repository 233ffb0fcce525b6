import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { useDevice } from '../../contexts';
import { Body, Card, Row, Secondary } from '../../theme';
import { AppScreen } from '../shared/AppScreen';
import { usePermission } from '../shared/usePermission';
import { useProfileSetting } from './useProfileSetting';

function PermissionCard(): ReactElement | null {
  const { notifications, links } = useDevice();
  if (usePermission(notifications) !== 'denied') {
    return null;
  }
  return (
    <Card $gap={10}>
      <Row>
        <Icon name="bell-off-outline" color="warning" />
        <Body $font="semiBold">Notifications are off on this device</Body>
      </Row>
      <Secondary>
        Turn them on to hear when you're scheduled or a setlist changes.
      </Secondary>
      <Button label="Open Settings" onPress={() => links.openSettings()} />
    </Card>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [isEmailOn = true, setIsEmailOn] =
    useProfileSetting('emailNotifications');
  return (
    <AppScreen
      header={<Header title="Notifications" onBack={navigation.goBack} />}
    >
      <ScrollContent>
        <PermissionCard />
        <View>
          <SwitchRow
            label="Email me too"
            description="When you're scheduled, a setlist changes or a service is cancelled. Email reaches you while the app is closed."
            value={isEmailOn}
            onChange={setIsEmailOn}
          />
        </View>
      </ScrollContent>
    </AppScreen>
  );
}
