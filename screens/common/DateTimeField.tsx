import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Field, FieldFrame, type FieldProps } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../contexts';
import { formatInTimeZone, formatTime } from '../../model/dates';
import { Body } from '../../theme';

type Props = FieldProps & {
  mode: 'date' | 'time';
  /** "yyyy-MM-dd" for a date or "HH:mm" for a time, with no time zone. */
  value: string;
  onChange: (value: string) => void;
};

/** A field that opens the system's date or time picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text =
    mode === 'date'
      ? formatInTimeZone(value, 'UTC', 'EEE, MMM d, yyyy')
      : formatTime(`1970-01-01T${value}:00Z`, 'UTC');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        <FieldFrame
          $isFocused={isPickerOpen}
          $hasError={Boolean(fieldProps.error)}
        >
          <Icon
            name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            size={20}
            color="accentText"
          />
          <Body>{text}</Body>
        </FieldFrame>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={value}
          onConfirm={pickedValue => {
            setIsPickerOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
