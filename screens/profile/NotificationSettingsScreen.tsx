import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useDevice } from '../../contexts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reconcileReminders } from '../../store/notifications/reminders';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { Body, Card, Row, Secondary } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { usePermission } from '../common/usePermission';
import { CalendarFeedCard } from './CalendarFeedCard';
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
  const dispatch = useAppDispatch();
  const { areRemindersOn } = useAppSelector(selectSettings);
  const [isEmailOn = true, setIsEmailOn] =
    useProfileSetting('emailNotifications');

  function setRemindersOn(isOn: boolean): void {
    dispatch(updateSettings({ areRemindersOn: isOn }));
    dispatch(reconcileReminders());
  }

  return (
    <AppScreen
      header={
        <Header title="Notifications and calendar" onBack={navigation.goBack} />
      }
    >
      <ScrollContent>
        <PermissionCard />
        <View>
          <SectionHeader title="Notifications" />
          <SwitchRow
            label="Remind me the day before"
            description="At 6 PM on this device, when you're scheduled."
            value={areRemindersOn}
            onChange={setRemindersOn}
          />
          <SwitchRow
            label="Email me too"
            description="So you hear about changes while the app is closed."
            value={isEmailOn}
            onChange={setIsEmailOn}
          />
        </View>
        <View>
          <SectionHeader title="Calendar" />
          <CalendarFeedCard />
        </View>
      </ScrollContent>
    </AppScreen>
  );
}
