import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Button,
  Modal,
  Platform,
  PlatformColor,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import type { DateTimePickerProps } from '../types';

type Mode = DateTimePickerProps['mode'];

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The fixed day and hour avoid daylight-saving gaps in the device's zone. */
function parseValue(value: string, mode: Mode): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`,
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosDialog {...props} />
  );
}

function AndroidDialog({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(format(date, VALUE_FORMATS[mode])),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** iOS provides only an inline picker, so this adds the dialog around it. */
function IosDialog({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseValue(value, mode));
  const accentColor = PlatformColor('AccentColor');
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View
          style={[
            styles.dialog,
            {
              backgroundColor: PlatformColor(
                'secondarySystemGroupedBackground',
              ),
            },
          ]}
        >
          <View style={styles.header}>
            <Button title="Cancel" color={accentColor} onPress={onCancel} />
            <Text
              role="heading"
              numberOfLines={1}
              style={[styles.title, { color: PlatformColor('label') }]}
            >
              {label}
            </Text>
            <Button
              title="Done"
              color={accentColor}
              onPress={() => onConfirm(format(date, VALUE_FORMATS[mode]))}
            />
          </View>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <NativePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={date}
              onValueChange={(_event, newDate) => setDate(newDate)}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  dialog: { width: '100%', maxWidth: 352, maxHeight: '92%', borderRadius: 12 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  content: { alignItems: 'center', paddingBottom: 8 },
});
